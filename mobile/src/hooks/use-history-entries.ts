import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { mergeEntries, type HistoryEntry } from '../domain/history';
import { filterByMember, type EndedLockSession } from '../domain/lock-session';
import { useMembership } from './use-account';
import { useServices } from './use-app-dependencies';

/** The member's ended locks that the server has not accepted yet. */
export function useQueuedLockSessions(): EndedLockSession[] {
  const memberId = useMembership()?.memberId;
  return useStore(
    useServices().stores.lock,
    useShallow((state) => filterByMember(state.queue, memberId)),
  );
}

/** Loaded history together with queued locks, newest first. */
export function useHistoryEntries(): HistoryEntry[] {
  const entries = useStore(useServices().stores.history, (state) => state.entries);
  const queuedLockSessions = useQueuedLockSessions();
  return useMemo(() => mergeEntries(entries, queuedLockSessions), [entries, queuedLockSessions]);
}
