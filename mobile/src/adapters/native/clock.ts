import { getCalendars } from 'expo-localization';

import type { Clock } from '../clock';

export const clock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  uses24HourFormat: () => getCalendars()[0].uses24hourClock === true,
};
