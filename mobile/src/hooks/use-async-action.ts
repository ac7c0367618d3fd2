import { useCallback, useState } from 'react';

import { getFailureReason, type FailureReason } from '../services/api/request-error';

interface AsyncActionState<Result> {
  isPending: boolean;
  result?: Result;
  failureReason?: FailureReason;
}

export interface AsyncAction<Args extends unknown[], Result> extends AsyncActionState<Result> {
  /** Never rejects: the outcome is reported in `result` or `failureReason`. */
  runAction: (...args: Args) => Promise<void>;
  resetAction: () => void;
}

/** Exposes the progress and the outcome of the latest call to `action` as state. */
export function useAsyncAction<Args extends unknown[], Result>(
  action: (...args: Args) => Promise<Result>,
): AsyncAction<Args, Result> {
  const [state, setState] = useState<AsyncActionState<Result>>({ isPending: false });

  const runAction = useCallback(
    async (...args: Args) => {
      setState({ isPending: true });
      try {
        setState({ isPending: false, result: await action(...args) });
      } catch (error) {
        const failureReason = getFailureReason(error);
        if (failureReason === 'unexpected') console.warn('Action failed', error);
        setState({ isPending: false, failureReason });
      }
    },
    [action],
  );

  return { ...state, runAction, resetAction: () => setState({ isPending: false }) };
}
