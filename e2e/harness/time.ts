import { TZDate } from '@date-fns/tz';
import { parse, subDays } from 'date-fns';

/** The timezone of the browser and of every test organisation. */
export const TIMEZONE = 'Europe/London';

/** `time` is "HH:mm". Yesterday is in the server's past at whatever hour a test runs. */
export function getYesterdayAt(time: string): Date {
  return new Date(parse(time, 'HH:mm', subDays(TZDate.tz(TIMEZONE), 1)));
}
