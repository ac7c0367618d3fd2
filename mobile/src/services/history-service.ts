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
  /** Extends the history store back to `timeMs`. A failure sets its status instead of rejecting. */
  loadSince: (timeMs: number) => Promise<void>;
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
  sinceMs: number;
  entriesByMonth: Map<string, HistoryEntry[]>;
}

export function createHistoryService({ adapters, stores }: ServiceContext): HistoryService {
  const archive = createHistoryArchive(adapters.storage);
  const mutex = new Mutex();
  let currentRange: LoadedRange | null = null;

  async function publishRange(range: LoadedRange): Promise<void> {
    const { memberId, sinceMs, entriesByMonth } = range;
    // Entries are filed by their start, so a lock that overlaps sinceMs can be a month earlier.
    const oldestMonth = getMonth(sinceMs - MAX_LOCK_DURATION_MS);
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

  async function loadSince(timeMs: number): Promise<void> {
    const range = currentRange;
    if (!range) return;
    range.sinceMs = Math.min(range.sinceMs, timeMs);
    try {
      await mutex.runExclusive(() => publishRange(range));
    } catch (error) {
      console.warn('Loading history failed', error);
      stores.history.setState({ status: 'failed' });
    }
  }

  function openHistory(): Promise<void> {
    const memberId = getMemberId(stores.account.getState());
    const sinceMs = getWeekStartMs(adapters.clock.getNowMs());
    currentRange = memberId ? { memberId, sinceMs, entriesByMonth: new Map() } : null;
    stores.history.setState({
      ...stores.history.getInitialState(),
      isRestored: memberId !== null && stores.installation.getState().restoredMemberId === memberId,
    });
    return loadSince(sinceMs);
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
    loadSince,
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
