import type { BlockCheck } from '@hushblock/api-client';

import type { ReadMethod } from '../adapters/lock-module';

export type { BlockCheck };
export type BlockCheckIndex = Record<string, BlockCheck>;

export interface BlockPayload {
  blockId: string;
  hmac8: string;
}

export interface BlockRead extends BlockPayload {
  method: ReadMethod;
}

export function indexBlockChecks(blockChecks: BlockCheck[]): BlockCheckIndex {
  return Object.fromEntries(blockChecks.map((blockCheck) => [blockCheck.blockId, blockCheck]));
}

/** Returns null for an unknown block and for a known block with another check value. */
export function findBlockCheck(
  checksByBlockId: BlockCheckIndex | null,
  { blockId, hmac8 }: BlockPayload,
): BlockCheck | null {
  const blockCheck = checksByBlockId?.[blockId];
  return blockCheck?.hmac8 === hmac8 ? blockCheck : null;
}
