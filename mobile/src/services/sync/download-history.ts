import { listOwnLockSessions, type LockSessionPublic } from '@hushblock/api-client';

import { getMemberId } from '../../domain/account';
import { type HistoryEntry, toHistoryEntry } from '../../domain/history';
import { getMonth, MAX_STORED_MONTH_COUNT } from '../../store/history-archive';
import type { HistoryService } from '../history-service';
import type { ServiceContext } from '../service-context';

const PAGE_SIZE = 200;

interface HistoryPage {
  entries: HistoryEntry[];
  nextCursor: string | null;
}

function toDownloadedEntry(item: LockSessionPublic): HistoryEntry | null {
  const { startedAt, endedAt, endReason } = item;
  if (!endedAt || !endReason) return null;
  const times = { startedAtMs: Date.parse(startedAt), endedAtMs: Date.parse(endedAt) };
  return toHistoryEntry({ ...item, ...times, endReason }, 'synced');
}

async function fetchPage(
  { api, stores }: ServiceContext,
  cursor: string | null,
): Promise<HistoryPage> {
  const query = { cursor, limit: PAGE_SIZE };
  const { data } = await api.sendAsAccount((options) => listOwnLockSessions({ ...options, query }));
  // The server closes an overdue lock session by estimate, even if this phone still holds it.
  const activeId = stores.lock.getState().activeLockSession?.id;
  const entries = data.items
    .filter(({ id }) => id !== activeId)
    .flatMap((item) => toDownloadedEntry(item) ?? []);
  return { entries, nextCursor: data.nextCursor };
}

/**
 * Downloads as many months as the phone keeps. Once that has succeeded, later calls stop at the
 * first page that adds nothing.
 */
export async function downloadHistory(
  context: ServiceContext,
  history: HistoryService,
): Promise<void> {
  const { account, installation } = context.stores;
  const memberId = getMemberId(account.getState());
  if (!memberId) return;

  const isRestored = installation.getState().restoredMemberId === memberId;
  const months = new Set<string>();
  let cursor: string | null = null;
  do {
    const page: HistoryPage = await fetchPage(context, cursor);
    if (getMemberId(account.getState()) !== memberId) return;
    const addedCount = await history.saveEntries(memberId, page.entries, 'keep');
    if (isRestored && addedCount === 0) return;
    page.entries.forEach(({ startedAtMs }) => months.add(getMonth(startedAtMs)));
    cursor = page.nextCursor;
  } while (cursor && months.size <= MAX_STORED_MONTH_COUNT);
  await history.markRestored(memberId);
}

export async function restoreHistory(
  context: ServiceContext,
  history: HistoryService,
): Promise<void> {
  if (!context.stores.history.getState().isRestored) await downloadHistory(context, history);
}
