import { getDayTotalMs, getWeekStartMs, summariseWeek } from '../domain/week-summary';
import { useHistoryEntries } from './use-history-entries';
import { useTodayStartMs } from './use-today-start-ms';

export function useLockTotals(): { todayMs: number; weekMs: number } {
  const entries = useHistoryEntries();
  const todayStartMs = useTodayStartMs();
  return {
    todayMs: getDayTotalMs(entries, todayStartMs),
    weekMs: summariseWeek(entries, getWeekStartMs(todayStartMs)).totalMs,
  };
}
