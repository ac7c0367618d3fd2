import { tz } from '@date-fns/tz';
import { differenceInCalendarDays, format, isMatch, parseISO, subDays } from 'date-fns';

import { formatIsoDateRange } from '../../utils/time-formatter';

const ISO_DATE_PATTERN = 'yyyy-MM-dd';
const DEFAULT_DAY_COUNT = 14;

export const PRESET_DAY_COUNTS = [1, 7, 14, 30, 90];

/** Inclusive ISO dates in the organisation's timezone. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function getToday(now: Date, timezone: string): string {
  return format(now, ISO_DATE_PATTERN, { in: tz(timezone) });
}

function countDays({ startDate, endDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

function isIsoDate(text: string | null): text is string {
  return text?.length === ISO_DATE_PATTERN.length && isMatch(text, ISO_DATE_PATTERN);
}

/** Reads `startDate` and `endDate`, or a preset in `days`. Anything else gives the default range. */
export function parseDateRange(searchParams: URLSearchParams, today: string): DateRange {
  const startDate = searchParams.get('startDate');
  const endDate = searchParams.get('endDate');
  if (isIsoDate(startDate) && isIsoDate(endDate) && startDate <= endDate)
    return { startDate, endDate };

  const requestedDayCount = Number(searchParams.get('days'));
  const dayCount = PRESET_DAY_COUNTS.includes(requestedDayCount)
    ? requestedDayCount
    : DEFAULT_DAY_COUNT;
  return {
    startDate: format(subDays(parseISO(today), dayCount - 1), ISO_DATE_PATTERN),
    endDate: today,
  };
}

export function formatPreset(dayCount: number): string {
  return dayCount === 1 ? 'Today' : `Last ${dayCount} days`;
}

export function formatDateRange(range: DateRange, today: string): string {
  if (range.endDate === today) return formatPreset(countDays(range));
  return formatIsoDateRange(range.startDate, range.endDate);
}
