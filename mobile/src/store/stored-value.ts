import type { EnumerableStorage, KeyValueStorage } from '../adapters/key-value-storage';
import { storedValueSchema } from '../schema/stored-value';

/** Raise it when the shape of any stored value changes, and migrate older values on reading. */
const FORMAT_VERSION = 1;

const UNREADABLE_KEY_PREFIX = 'unreadable.';

export class NewerFormatError extends Error {
  constructor(key: string, formatVersion: number) {
    super(`Stored value ${key} has formatVersion ${formatVersion}, above ${FORMAT_VERSION}`);
    this.name = 'NewerFormatError';
  }
}

function parseEnvelope(text: string): { formatVersion: number; value: object } | null {
  try {
    return storedValueSchema.validateSync(JSON.parse(text));
  } catch {
    return null;
  }
}

/**
 * Resolves to null for a missing value, and for an unreadable one after moving it to another key,
 * where no write replaces it. Rejects with `NewerFormatError` for a later release's value.
 */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  if (text === null) return null;

  const envelope = parseEnvelope(text);
  if (!envelope) {
    await storage.setItem(UNREADABLE_KEY_PREFIX + key, text);
    await storage.removeItem(key);
    console.warn(`Stored value ${key} is unreadable; moved to ${UNREADABLE_KEY_PREFIX}${key}`);
    return null;
  }
  if (envelope.formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(key, envelope.formatVersion);
  }
  return envelope.value as Value;
}

export function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: object,
): Promise<void> {
  return storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
}

export async function deleteUnreadableValues(storage: EnumerableStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(UNREADABLE_KEY_PREFIX));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
