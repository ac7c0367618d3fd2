import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { formatCount } from './format-text';

interface CountdownText {
  /** Minutes, or hours and minutes from one hour up. */
  figure: string;
  seconds: string;
  unit: 'minutes' | 'hours';
  /** Changes once a minute, so that TalkBack does not repeat it every second. */
  accessibleLabel: string;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatCountdown(remainingSeconds: number): CountdownText {
  const hours = Math.floor(remainingSeconds / secondsInHour);
  const minutes = Math.floor(remainingSeconds / secondsInMinute) % minutesInHour;
  const seconds = `:${padDigits(remainingSeconds % secondsInMinute)}`;
  const minutesLabel = formatCount(minutes, 'minute');

  if (hours > 0) {
    const accessibleLabel = `${formatCount(hours, 'hour')} ${minutesLabel} left`;
    return { figure: `${hours}:${padDigits(minutes)}`, seconds, unit: 'hours', accessibleLabel };
  }
  const accessibleLabel = minutes > 0 ? `${minutesLabel} left` : 'Less than a minute left';
  return { figure: String(minutes), seconds, unit: 'minutes', accessibleLabel };
}
