import { Mutex } from 'async-mutex';

import { getMemberId } from '../domain/account';
import { groupEntries, type HistoryEntry, mergeEntries } from '../domain/history';
import { MAX_LOCK_DURATION_MS } from '../domain/lock-session';
import { getUploadingMemberId } from '../domain/profile';
import { getWeekStartMs } from '../domain/week-summary';
import { createHistoryArchive, getMonth } from '../store/history-archive';
import { RequestError } from './api/request-error';
import type { ServiceContext } from './service-context';

export interface HistoryService {
  /** Empties the history store, then loads the current member's current week. */
  openHistory: () => Promise<void>;
  loadSince: (timeMs: number) => Promise<void>;
  /** Loads one more stored month. */
  loadOlder: () => Promise<void>;
  /** `onConflict` applies to a stored entry with the same id. Resolves to the number added. */
  saveEntries: (
    memberId: string,
    entries: HistoryEntry[],
    onConflict: 'replace' | 'keep',
  ) => Promise<number>;
  markRestored: (memberId: string) => Promise<void>;
  eraseHistory: () => Promise<void>;
}

/** The part of one member's history that is in memory. */
interface LoadedRange {
  memberId: string;
  oldestMonth: string;
  entriesByMonth: Map<string, HistoryEntry[]>;
}

/** Entries are filed by their start, so a lock that overlaps `timeMs` can be a month earlier. */
function getOldestOverlappingMonth(timeMs: number): string {
  return getMonth(timeMs - MAX_LOCK_DURATION_MS);
}

export function createHistoryService({ adapters, stores }: ServiceContext): HistoryService {
  const archive = createHistoryArchive(adapters.storage);
  const mutex = new Mutex();
  let currentRange: LoadedRange | null = null;

  async function publishRange(range: LoadedRange): Promise<void> {
    const { memberId, oldestMonth, entriesByMonth } = range;
    const storedMonths = await archive.listMonths(memberId);
    const months = storedMonths.filter((month) => month >= oldestMonth);
    for (const month of months.filter((candidate) => !entriesByMonth.has(candidate))) {
      entriesByMonth.set(month, await archive.readMonth(memberId, month));
    }
    if (range !== currentRange) return;
    stores.history.setState({
      status: 'ready',
      entries: months.flatMap((month) => entriesByMonth.get(month) ?? []),
      hasOlderEntries: months.length < storedMonths.length,
    });
  }

  /** Extends the range back to the month that `findMonth` gives, if that month is older. */
  async function extendRange(
    findMonth: (range: LoadedRange) => Promise<string | undefined>,
  ): Promise<void> {
    const range = currentRange;
    if (!range) return;
    try {
      await mutex.runExclusive(async () => {
        const month = await findMonth(range);
        if (month && month < range.oldestMonth) range.oldestMonth = month;
        await publishRange(range);
      });
    } catch (error) {
      console.warn('Loading history failed', error);
      stores.history.setState({ status: 'failed' });
    }
  }

  function openHistory(): Promise<void> {
    const memberId = getMemberId(stores.account.getState());
    const oldestMonth = getOldestOverlappingMonth(getWeekStartMs(adapters.clock.getNowMs()));
    currentRange = memberId ? { memberId, oldestMonth, entriesByMonth: new Map() } : null;
    stores.history.setState({
      ...stores.history.getInitialState(),
      isRestored: memberId !== null && stores.installation.getState().restoredMemberId === memberId,
    });
    return extendRange(async () => oldestMonth);
  }

  async function saveEntries(
    memberId: string,
    entries: HistoryEntry[],
    onConflict: 'replace' | 'keep',
  ): Promise<number> {
    // A late response must not bring back history that a sign-out has erased.
    if (memberId !== getUploadingMemberId(stores.account.getState().profile)) {
      throw new RequestError('signInExpired', `Member ${memberId} is no longer signed in`);
    }
    const range = currentRange?.memberId === memberId ? currentRange : null;
    let addedCount = 0;
    for (const [month, incoming] of groupEntries(entries, getMonth)) {
      const stored = await archive.readMonth(memberId, month);
      const merged =
        onConflict === 'replace' ? mergeEntries(stored, incoming) : mergeEntries(incoming, stored);
      await archive.writeMonth(memberId, month, merged);
      range?.entriesByMonth.delete(month);
      addedCount += merged.length - stored.length;
    }
    if (range && entries.length > 0) await publishRange(range);
    return addedCount;
  }

  return {
    openHistory,
    loadSince: (timeMs) => extendRange(async () => getOldestOverlappingMonth(timeMs)),
    loadOlder: () =>
      extendRange(async ({ memberId, oldestMonth }) =>
        (await archive.listMonths(memberId)).find((month) => month < oldestMonth),
      ),
    saveEntries: (...parameters) => mutex.runExclusive(() => saveEntries(...parameters)),
    async markRestored(restoredMemberId) {
      await stores.installation.updateState((state) => ({ ...state, restoredMemberId }));
      stores.history.setState({ isRestored: currentRange?.memberId === restoredMemberId });
    },
    async eraseHistory() {
      await stores.installation.updateState((state) => ({ ...state, restoredMemberId: null }));
      await mutex.runExclusive(archive.deleteAllMonths);
    },
  };
}
