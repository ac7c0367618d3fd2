import { createTimeFormatter, type TimeFormatter } from '../utils/time-formatter';
import { useMembership } from './use-membership';

const { hour12 = false } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();

/** Formats times in the organisation's timezone, on the browser's 12- or 24-hour clock. */
export function useTimeFormatter(): TimeFormatter {
  return createTimeFormatter(useMembership().organisation.timezone, hour12);
}
