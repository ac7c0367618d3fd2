import { tz } from '@date-fns/tz';
import { differenceInCalendarDays, format, isMatch, parseISO, subDays } from 'date-fns';

const ISO_DATE_PATTERN = 'yyyy-MM-dd';
const DEFAULT_DAY_COUNT = 14;

export const PRESET_DAY_COUNTS = [1, 7, 14, 30, 90];

/** Inclusive ISO dates in the organisation's timezone. */
export interface DateRange {
  from: string;
  to: string;
}

export function getToday(now: Date, timezone: string): string {
  return format(now, ISO_DATE_PATTERN, { in: tz(timezone) });
}

export function countDays({ from, to }: DateRange): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
}

function isIsoDate(text: string | null): text is string {
  return text?.length === ISO_DATE_PATTERN.length && isMatch(text, ISO_DATE_PATTERN);
}

/** Reads `from` and `to`, or a preset in `days`. Anything else gives the default range. */
export function parseDateRange(searchParams: URLSearchParams, today: string): DateRange {
  const from = searchParams.get('from');
  const to = searchParams.get('to');
  if (isIsoDate(from) && isIsoDate(to) && from <= to) return { from, to };

  const requestedDayCount = Number(searchParams.get('days'));
  const dayCount = PRESET_DAY_COUNTS.includes(requestedDayCount)
    ? requestedDayCount
    : DEFAULT_DAY_COUNT;
  return { from: format(subDays(parseISO(today), dayCount - 1), ISO_DATE_PATTERN), to: today };
}

export function formatPreset(dayCount: number): string {
  return dayCount === 1 ? 'Today' : `Last ${dayCount} days`;
}

export function formatDateRange(range: DateRange, today: string): string {
  if (range.to === today) return formatPreset(countDays(range));
  const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium' });
  return dateFormat.formatRange(parseISO(range.from), parseISO(range.to));
}
