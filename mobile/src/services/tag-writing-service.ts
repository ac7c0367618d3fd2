import { type BlockPublic, listBlocks, saveBlockTag } from '@hushblock/api-client';

import type { NfcTag } from '../adapters/nfc';
import { parseBlockPayload } from '../schema/block-payload';
import { runInBackground } from './run-in-background';
import type { ServiceContext } from './service-context';

/** A short record's 4-byte header, then a text record's status byte and 2-letter language. */
const TEXT_RECORD_OVERHEAD_BYTES = 7;

export type WritableBlock = Pick<BlockPublic, 'id' | 'label' | 'payload' | 'tagUid'>;

type ConnectionFailure = { status: 'movedTooSoon' | 'nfcUnavailable' | 'cancelled' };

export type TagWriteResult =
  | { status: 'written'; tagUid: string; isSaved: boolean }
  | { status: 'tooSmall' | 'readOnly' | 'otherBlock' }
  | ConnectionFailure;

export type MakeReadOnlyResult =
  { status: 'madeReadOnly' | 'differentTag' | 'unsupported' } | ConnectionFailure;

export interface TagWritingService {
  listBlocks: () => Promise<WritableBlock[]>;
  /** Waits for a tag. A written tag works even if `isSaved` is false: the server lacks its UID. */
  writeTag: (block: WritableBlock, options: { canOverwrite: boolean }) => Promise<TagWriteResult>;
  saveTagUid: (block: WritableBlock, tagUid: string) => Promise<void>;
  /** Waits for a tag, and changes it only if it carries the payload of `block`. */
  makeTagReadOnly: (block: WritableBlock) => Promise<MakeReadOnlyResult>;
  cancelTagRequest: () => void;
}

async function writePayload(
  tag: NfcTag,
  block: WritableBlock,
  canOverwrite: boolean,
): Promise<TagWriteResult> {
  if (tag.capacityBytes < block.payload.length + TEXT_RECORD_OVERHEAD_BYTES) {
    return { status: 'tooSmall' };
  }
  if (!tag.isWritable) return { status: 'readOnly' };

  const currentPayload = parseBlockPayload(await tag.readText());
  if (currentPayload && currentPayload.blockId !== block.id && !canOverwrite) {
    return { status: 'otherBlock' };
  }

  await tag.writeText(block.payload);
  if ((await tag.readText()) !== block.payload) return { status: 'movedTooSoon' };
  return { status: 'written', tagUid: tag.uid, isSaved: false };
}

async function makeReadOnly(tag: NfcTag, block: WritableBlock): Promise<MakeReadOnlyResult> {
  if ((await tag.readText()) !== block.payload) return { status: 'differentTag' };
  const isReadOnly = !tag.isWritable || (await tag.makeReadOnly());
  return { status: isReadOnly ? 'madeReadOnly' : 'unsupported' };
}

export function createTagWritingService({
  adapters,
  api,
  stores,
}: ServiceContext): TagWritingService {
  const { nfcWriter } = adapters;

  function closeConnection(): void {
    runInBackground(nfcWriter.closeConnection());
  }

  async function runWithTag<Result>(
    operation: (tag: NfcTag) => Promise<Result>,
  ): Promise<Result | ConnectionFailure> {
    if (stores.device.getState().nfcState !== 'enabled') return { status: 'nfcUnavailable' };
    let tag: NfcTag | null = null;
    try {
      tag = await nfcWriter.waitForTag();
      return tag ? await operation(tag) : { status: 'cancelled' };
    } catch {
      // The methods of a tag reject once it has left the field.
      return { status: tag ? 'movedTooSoon' : 'nfcUnavailable' };
    } finally {
      if (tag) closeConnection();
    }
  }

  async function saveTagUid(block: WritableBlock, tagUid: string): Promise<void> {
    await api.sendAsAccount((options) =>
      saveBlockTag({ ...options, path: { block_id: block.id }, body: { tagUid } }),
    );
  }

  return {
    async listBlocks() {
      const { data } = await api.sendAsAccount((options) => listBlocks(options));
      return data.items.filter(({ status }) => status === 'active');
    },
    async writeTag(block, { canOverwrite }) {
      const result = await runWithTag((tag) => writePayload(tag, block, canOverwrite));
      if (result.status !== 'written') return result;
      try {
        await saveTagUid(block, result.tagUid);
        return { ...result, isSaved: true };
      } catch {
        return result;
      }
    },
    saveTagUid,
    makeTagReadOnly: (block) => runWithTag((tag) => makeReadOnly(tag, block)),
    cancelTagRequest: closeConnection,
  };
}
