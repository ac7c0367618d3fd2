import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { daysInWeek } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { HistoryEntry } from './history';

export interface DayTotal {
  dayStartMs: number;
  totalMs: number;
}

interface WeekSummary {
  /** The entries that started in the week. */
  entries: HistoryEntry[];
  totalMs: number;
  /** Monday to Sunday. A lock across midnight counts towards both days. */
  days: DayTotal[];
}

/** Returns Monday 00:00 in the phone's timezone. A `weekOffset` of -1 is the previous week. */
export function getWeekStartMs(timeMs: number, weekOffset = 0): number {
  return startOfISOWeek(addWeeks(timeMs, weekOffset)).getTime();
}

function sumLockedMs(entries: HistoryEntry[], fromMs: number, untilMs: number): number {
  return entries.reduce((totalMs, { startedAtMs, endedAtMs }) => {
    const overlapMs = Math.min(endedAtMs, untilMs) - Math.max(startedAtMs, fromMs);
    return totalMs + Math.max(0, overlapMs);
  }, 0);
}

export function getDayTotalMs(entries: HistoryEntry[], timeMs: number): number {
  const nextDayStart = startOfDay(addDays(timeMs, 1));
  return sumLockedMs(entries, startOfDay(timeMs).getTime(), nextDayStart.getTime());
}

export function summariseWeek(entries: HistoryEntry[], weekStartMs: number): WeekSummary {
  const weekEndMs = getWeekStartMs(weekStartMs, 1);
  const overlappingEntries = entries.filter(
    ({ startedAtMs, endedAtMs }) => startedAtMs < weekEndMs && endedAtMs >= weekStartMs,
  );
  return {
    entries: overlappingEntries.filter(({ startedAtMs }) => startedAtMs >= weekStartMs),
    totalMs: sumLockedMs(overlappingEntries, weekStartMs, weekEndMs),
    days: Array.from({ length: daysInWeek }, (_, dayIndex) => {
      const dayStartMs = addDays(weekStartMs, dayIndex).getTime();
      return { dayStartMs, totalMs: getDayTotalMs(overlappingEntries, dayStartMs) };
    }),
  };
}
