import { useCallback, useEffect, useState } from 'react';

import type {
  MakeReadOnlyResult,
  TagWriteResult,
  WritableBlock,
} from '../services/tag-writing-service';
import { useServices } from './use-app-dependencies';
import { useAsyncAction } from './use-async-action';

export type TagOperation = 'write' | 'overwrite' | 'makeReadOnly';
export type TagResult = TagWriteResult | MakeReadOnlyResult;

interface TagWriting {
  operation: TagOperation;
  /** Undefined while `operation` is waiting for a tag. */
  result?: TagResult;
  startOperation: (operation: TagOperation) => void;
}

/** Starts writing `block` on mount, and stops waiting for a tag on unmount. */
export function useTagWriting(block: WritableBlock): TagWriting {
  const { writeTag, makeTagReadOnly, cancelTagRequest } = useServices().tagWriting;
  const [operation, setOperation] = useState<TagOperation>('write');

  const runOperation = useCallback(
    (nextOperation: TagOperation): Promise<TagResult> =>
      nextOperation === 'makeReadOnly'
        ? makeTagReadOnly(block)
        : writeTag(block, { canOverwrite: nextOperation === 'overwrite' }),
    [block, makeTagReadOnly, writeTag],
  );
  const { result, runAction } = useAsyncAction(runOperation);

  useEffect(() => {
    void runAction('write');
    return cancelTagRequest;
  }, [cancelTagRequest, runAction]);

  function startOperation(nextOperation: TagOperation): void {
    setOperation(nextOperation);
    void runAction(nextOperation);
  }

  return { operation, result, startOperation };
}
