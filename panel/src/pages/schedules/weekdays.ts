export interface Weekday {
  /** ISO number: 1 is Monday. */
  number: number;
  name: string;
  shortName: string;
}

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const MIN_RANGE_LENGTH = 3;

export const WEEKDAYS: Weekday[] = WEEKDAY_NAMES.map((name, index) => ({
  number: index + 1,
  name,
  shortName: name.slice(0, 3),
}));

/** "Every day", "Mon to Fri" or "Mon, Wed". */
export function formatWeekdays(weekdayNumbers: number[]): string {
  const names = WEEKDAYS.filter(({ number }) => weekdayNumbers.includes(number)).map(
    ({ shortName }) => shortName,
  );
  if (names.length === WEEKDAYS.length) return 'Every day';

  const isConsecutive =
    Math.max(...weekdayNumbers) - Math.min(...weekdayNumbers) + 1 === names.length;
  if (isConsecutive && names.length >= MIN_RANGE_LENGTH) return `${names[0]} to ${names.at(-1)}`;
  return names.join(', ');
}
