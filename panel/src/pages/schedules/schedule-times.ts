import { minutesInHour } from 'date-fns/constants';

const HOURS_IN_DAY = 24;
const MIN_VISIBLE_HOUR_COUNT = 5;

export interface TimeSpan {
  startTime: string;
  endTime: string;
}

/** Minutes after midnight of an "HH:mm" time, or NaN for an incomplete one. */
export function parseMinuteOfDay(timeOfDay: string): number {
  const [hours = NaN, minutes = NaN] = timeOfDay.split(':').map(Number);
  return hours * minutesInHour + minutes;
}

export function getDurationMinutes({ startTime, endTime }: TimeSpan): number {
  return parseMinuteOfDay(endTime) - parseMinuteOfDay(startTime);
}

/** The consecutive whole hours that contain every span. `spans` must not be empty. */
export function getVisibleHours(spans: TimeSpan[]): { firstHour: number; hourCount: number } {
  const startMinutes = spans.map(({ startTime }) => parseMinuteOfDay(startTime));
  const endMinutes = spans.map(({ endTime }) => parseMinuteOfDay(endTime));
  const startHour = Math.floor(Math.min(...startMinutes) / minutesInHour);
  const endHour = Math.ceil(Math.max(...endMinutes) / minutesInHour);
  const hourCount = Math.max(endHour - startHour, MIN_VISIBLE_HOUR_COUNT);
  return { firstHour: Math.min(startHour, HOURS_IN_DAY - hourCount), hourCount };
}
