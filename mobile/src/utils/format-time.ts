import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

export function formatTime(timeMs: number, uses24HourFormat: boolean): string {
  return format(timeMs, uses24HourFormat ? 'H:mm' : 'h:mm\u00A0aaa');
}

export function formatDuration(durationMs: number): string {
  if (durationMs > 0 && durationMs < millisecondsInMinute) return '< 1 min';
  const totalMinutes = Math.round(durationMs / millisecondsInMinute);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatDay(timeMs: number, todayMs: number): string {
  const dayCount = differenceInCalendarDays(todayMs, timeMs);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(timeMs, 'EEEE d MMM');
}

/** `weekOffset` is 0 for the current week and negative for earlier ones. */
export function formatWeek(weekStartMs: number, weekOffset: number): string {
  if (weekOffset === 0) return 'This week';
  if (weekOffset === -1) return 'Last week';
  return `${format(weekStartMs, 'd MMM')} – ${format(addDays(weekStartMs, 6), 'd MMM')}`;
}
