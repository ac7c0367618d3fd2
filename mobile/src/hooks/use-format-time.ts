import { formatTime } from '../utils/format-time';
import { useAppDependencies } from './use-app-dependencies';

/** Returns a time formatter that follows the phone's 12- or 24-hour setting. */
export function useFormatTime(): (timeMs: number) => string {
  const { clock } = useAppDependencies().adapters;
  return (timeMs) => formatTime(timeMs, clock.uses24HourFormat());
}
