import { TZDate } from '@date-fns/tz';
import { parse, startOfHour, subDays } from 'date-fns';

/** The timezone of the browser and of every test organisation. */
export const TIMEZONE = 'Europe/London';

// Evaluated once, so that a test which runs across midnight gets all its times on one day.
const YESTERDAY = subDays(TZDate.tz(TIMEZONE), 1);

/** `time` is "HH:mm". Yesterday is in the server's past at whatever hour a test runs. */
export function getYesterdayAt(time: string): Date {
  return new Date(parse(time, 'HH:mm', YESTERDAY));
}

/**
 * A recent time that is at least an hour before midnight. History opens on the current week, so a
 * test that reads it must not let the phone's clock pass the end of a Sunday.
 */
export function getStartOfCurrentHour(): Date {
  return new Date(startOfHour(TZDate.tz('UTC')));
}
