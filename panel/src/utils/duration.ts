import { minutesInHour, secondsInMinute } from 'date-fns/constants';

import { formatNumber } from './text';

/** From this many hours on, minutes are omitted. */
const WHOLE_HOURS_THRESHOLD = 100;

export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  if (minutes === 0 || hours >= WHOLE_HOURS_THRESHOLD) {
    return `${formatNumber(Math.round(totalMinutes / minutesInHour))} h`;
  }
  return `${hours} h ${minutes} min`;
}

export function formatSeconds(totalSeconds: number): string {
  if (totalSeconds > 0 && totalSeconds < secondsInMinute) return '< 1 min';
  return formatMinutes(Math.round(totalSeconds / secondsInMinute));
}
