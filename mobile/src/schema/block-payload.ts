import { string } from 'yup';

import type { BlockPayload } from '../domain/block';

const blockPayloadSchema = string()
  .trim()
  .lowercase()
  .required()
  .matches(/^blk1:[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}:[0-9a-f]{8}$/);

/** Returns null unless `text` is `blk1:<blockId>:<hmac8>`, ignoring padding and letter case. */
export function parseBlockPayload(text: string | null): BlockPayload | null {
  if (!blockPayloadSchema.isValidSync(text)) return null;
  const [, blockId, hmac8] = blockPayloadSchema.cast(text).split(':');
  return blockId && hmac8 ? { blockId, hmac8 } : null;
}
