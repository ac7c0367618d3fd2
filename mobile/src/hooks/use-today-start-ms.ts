import { millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';

import { useAppDependencies } from './use-app-dependencies';

function subscribeToMinutes(listener: () => void): () => void {
  const timer = setInterval(listener, millisecondsInMinute);
  return () => clearInterval(timer);
}

/** The start of the current day in the phone's timezone. Re-renders when the date changes. */
export function useTodayStartMs(): number {
  const { clock } = useAppDependencies().adapters;
  return useSyncExternalStore(subscribeToMinutes, () => startOfDay(clock.getNowMs()).getTime());
}
