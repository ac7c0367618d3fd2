import type { ScheduleInterval } from '@hushblock/api-client';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

const EARLY_START_MS = 10 * millisecondsInMinute;
const ISO_SUNDAY = 7;

/** The calendar date in any timezone is within one day of the UTC date. */
const DAY_OFFSETS = [-1, 0, 1];

interface Occurrence {
  startMs: number;
  endMs: number;
}

/** Returns NaN for a timezone that this Android version does not know. */
function resolveLocalTime(localDateTime: string, timezone: string): number {
  const timeMs = fromZonedTime(localDateTime, timezone).getTime();
  if (Number.isNaN(timeMs)) return timeMs;

  // fromZonedTime moves a time skipped by daylight saving backward; schedules move it forward.
  const resolvedDateTime = formatInTimeZone(timeMs, timezone, "yyyy-MM-dd'T'HH:mm");
  const gapMs = Date.parse(`${localDateTime}Z`) - Date.parse(`${resolvedDateTime}Z`);
  return timeMs + Math.max(0, gapMs);
}

function listNearbyOccurrences(schedule: ScheduleInterval, nowMs: number): Occurrence[] {
  return DAY_OFFSETS.map((dayOffset) => new Date(nowMs + dayOffset * millisecondsInDay))
    .filter((day) => schedule.weekdays.includes(day.getUTCDay() || ISO_SUNDAY))
    .map((day) => {
      const [date] = day.toISOString().split('T');
      return {
        startMs: resolveLocalTime(`${date}T${schedule.startTime}`, schedule.timezone),
        endMs: resolveLocalTime(`${date}T${schedule.endTime}`, schedule.timezone),
      };
    });
}

/** Returns the end of the schedule that covers `now`, or else of one that starts within 10 minutes. */
export function findScheduledEnd(schedules: ScheduleInterval[], now: Date): Date | null {
  const nowMs = now.getTime();
  const [occurrence] = schedules
    .flatMap((schedule) => listNearbyOccurrences(schedule, nowMs))
    .filter(({ startMs, endMs }) => startMs - EARLY_START_MS <= nowMs && nowMs < endMs)
    .sort((first, second) => first.startMs - second.startMs);
  return occurrence ? new Date(occurrence.endMs) : null;
}
