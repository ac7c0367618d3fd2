import { tz } from '@date-fns/tz';
import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isSameYear,
  parse,
  parseISO,
} from 'date-fns';
import { minutesInHour } from 'date-fns/constants';

type Instant = string | number | Date;

export interface TimeFormatter {
  /** "9:05" */
  formatTime: (instant: Instant) => string;
  /** "Thu 14 Jan", or "14 Jan 2026" when the year differs from that of `now`. */
  formatDate: (instant: Instant, now: Instant) => string;
  /** The time, preceded by the date unless it is the same day as `reference`. */
  formatDateTime: (instant: Instant, reference: Instant) => string;
  /** "Just now", "5 min ago", "3 h ago", "Yesterday", a date, or "Never" for null. */
  formatTimeAgo: (instant: Instant | null, now: Instant) => string;
  /** Formats a schedule's "HH:mm", which needs no timezone conversion. */
  formatTimeOfDay: (timeOfDay: string) => string;
}

export function createTimeFormatter(timezone: string, uses12HourClock: boolean): TimeFormatter {
  const inTimezone = { in: tz(timezone) };
  const timePattern = uses12HourClock ? 'h:mm aaa' : 'H:mm';

  function formatTime(instant: Instant): string {
    return format(instant, timePattern, inTimezone);
  }

  function formatDate(instant: Instant, now: Instant): string {
    const pattern = isSameYear(instant, now, inTimezone) ? 'EEE d MMM' : 'd MMM yyyy';
    return format(instant, pattern, inTimezone);
  }

  function formatDateTime(instant: Instant, reference: Instant): string {
    if (differenceInCalendarDays(reference, instant, inTimezone) === 0) return formatTime(instant);
    return `${formatDate(instant, reference)}, ${formatTime(instant)}`;
  }

  function formatTimeAgo(instant: Instant | null, now: Instant): string {
    if (instant === null) return 'Never';
    const elapsedMinutes = differenceInMinutes(now, instant);
    if (elapsedMinutes < 1) return 'Just now';
    if (elapsedMinutes < minutesInHour) return `${elapsedMinutes} min ago`;
    const elapsedDays = differenceInCalendarDays(now, instant, inTimezone);
    if (elapsedDays === 0) return `${Math.floor(elapsedMinutes / minutesInHour)} h ago`;
    return elapsedDays === 1 ? 'Yesterday' : formatDate(instant, now);
  }

  function formatTimeOfDay(timeOfDay: string): string {
    return format(parse(timeOfDay, 'HH:mm', new Date(0)), timePattern);
  }

  return { formatTime, formatDate, formatDateTime, formatTimeAgo, formatTimeOfDay };
}

export function formatTimezone(timezone: string): string {
  return timezone.replaceAll('_', ' ');
}

export function formatIsoDateRange(startDate: string, endDate: string): string {
  const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium' });
  return dateFormat.formatRange(parseISO(startDate), parseISO(endDate));
}
