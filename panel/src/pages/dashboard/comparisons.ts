import { secondsInMinute } from 'date-fns/constants';

import { formatMinutes } from '../../utils/duration';
import { formatNumber } from '../../utils/text';

export function describePhoneCountChange(
  count: number,
  previousCount: number,
  dayCount: number,
): string {
  const previousPeriod = dayCount === 1 ? 'the day before' : `the ${dayCount} days before`;
  const difference = count - previousCount;
  if (difference === 0) return `same as ${previousPeriod}`;
  return `${formatNumber(Math.abs(difference))} ${difference > 0 ? 'more' : 'fewer'} than ${previousPeriod}`;
}

export function describeAverageChange(
  seconds: number | null,
  previousSeconds: number | null,
): string {
  if (seconds === null) return 'no lock has ended';
  if (previousSeconds === null) return 'of the locks that have ended';
  const differenceMinutes = Math.round(Math.abs(seconds - previousSeconds) / secondsInMinute);
  if (differenceMinutes === 0) return 'same as before';
  return `${formatMinutes(differenceMinutes)} ${seconds > previousSeconds ? 'longer' : 'shorter'} than before`;
}
