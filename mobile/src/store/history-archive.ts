import type { EnumerableStorage } from '../adapters/key-value-storage';
import type { HistoryEntry } from '../domain/history';
import { readStoredValue, writeStoredValue } from './stored-value';

// AsyncStorage allows about 2 MB a value and 6 MB in all. An entry is under 400 bytes, so these
// limits hold a month to 0.3 MB and all history to 4.2 MB.
export const MAX_STORED_MONTH_COUNT = 13;
export const MAX_ENTRIES_PER_MONTH = 800;

const KEY_PREFIX = 'history.';

/** One stored value per member and month. A month is `yyyy-MM` in UTC. */
interface HistoryArchive {
  /** Newest first. */
  listMonths: (memberId: string) => Promise<string[]>;
  readMonth: (memberId: string, month: string) => Promise<HistoryEntry[]>;
  /** `entries` must be newest first. Evicts the oldest entries and months beyond the limits. */
  writeMonth: (memberId: string, month: string, entries: HistoryEntry[]) => Promise<void>;
  deleteAllMonths: () => Promise<void>;
}

export function getMonth(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 'yyyy-MM'.length);
}

function getMemberPrefix(memberId: string): string {
  return `${KEY_PREFIX}${memberId}.`;
}

export function createHistoryArchive(storage: EnumerableStorage): HistoryArchive {
  async function listKeys(prefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(prefix))
      .sort()
      .reverse();
  }

  async function removeKeys(keys: string[]): Promise<void> {
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  }

  /** The limit is for the whole phone, and other members' months are evicted first. */
  async function evictMonths(memberId: string): Promise<void> {
    const keys = await listKeys(KEY_PREFIX);
    const memberKeys = keys.filter((key) => key.startsWith(getMemberPrefix(memberId)));
    const otherKeys = keys.filter((key) => !memberKeys.includes(key));
    await removeKeys([...memberKeys, ...otherKeys].slice(MAX_STORED_MONTH_COUNT));
  }

  return {
    async listMonths(memberId) {
      const prefix = getMemberPrefix(memberId);
      return (await listKeys(prefix)).map((key) => key.slice(prefix.length));
    },
    async readMonth(memberId, month) {
      const key = getMemberPrefix(memberId) + month;
      return (await readStoredValue<HistoryEntry[]>(storage, key)) ?? [];
    },
    async writeMonth(memberId, month, entries) {
      const key = getMemberPrefix(memberId) + month;
      await writeStoredValue(storage, key, entries.slice(0, MAX_ENTRIES_PER_MONTH));
      await evictMonths(memberId);
    },
    async deleteAllMonths() {
      await removeKeys(await listKeys(KEY_PREFIX));
    },
  };
}
