import { startOfDay } from 'date-fns/startOfDay';

import type { LockEnd, ReadMethod } from '../adapters/lock-module';
import type { SyncState } from './lock-session';

export interface HistoryEntry extends LockEnd {
  id: string;
  blockLabel: string;
  startMethod: ReadMethod;
  startedAtMs: number;
  interrupted: boolean;
  clockChanged: boolean;
  syncState: SyncState;
}

export interface HistoryDay {
  dayStartMs: number;
  entries: HistoryEntry[];
}

/** Copies only the fields that History shows, which halves the stored size of a lock session. */
export function toHistoryEntry(
  lockSession: Omit<HistoryEntry, 'syncState'>,
  syncState: SyncState,
): HistoryEntry {
  return {
    id: lockSession.id,
    blockLabel: lockSession.blockLabel,
    startMethod: lockSession.startMethod,
    startedAtMs: lockSession.startedAtMs,
    endedAtMs: lockSession.endedAtMs,
    endReason: lockSession.endReason,
    endMethod: lockSession.endMethod,
    interrupted: lockSession.interrupted,
    clockChanged: lockSession.clockChanged,
    syncState,
  };
}

export function getDurationMs({ startedAtMs, endedAtMs }: HistoryEntry): number {
  return Math.max(0, endedAtMs - startedAtMs);
}

/** Returns one entry per id, newest first. `overrides` wins where both lists have an id. */
export function mergeEntries(entries: HistoryEntry[], overrides: HistoryEntry[]): HistoryEntry[] {
  const entriesById = new Map([...entries, ...overrides].map((entry) => [entry.id, entry]));
  return [...entriesById.values()].sort((first, second) => second.startedAtMs - first.startedAtMs);
}

export function groupEntries<Key>(
  entries: HistoryEntry[],
  getKey: (startedAtMs: number) => Key,
): Map<Key, HistoryEntry[]> {
  const groups = new Map<Key, HistoryEntry[]>();
  for (const entry of entries) {
    const key = getKey(entry.startedAtMs);
    const group = groups.get(key) ?? [];
    group.push(entry);
    groups.set(key, group);
  }
  return groups;
}

/** Groups by the day of the start in the phone's timezone, keeping the order of `entries`. */
export function groupEntriesByDay(entries: HistoryEntry[]): HistoryDay[] {
  const groups = groupEntries(entries, (startedAtMs) => startOfDay(startedAtMs).getTime());
  return [...groups].map(([dayStartMs, dayEntries]) => ({ dayStartMs, entries: dayEntries }));
}
