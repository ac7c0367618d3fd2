import { findScheduledEnd } from './schedule';
import { buildSchedule } from './testing/factories';

describe('a schedule from 09:00 to 10:00', () => {
  it.each(['08:50:00', '09:00:00', '09:59:59'])('applies at %s', (time) => {
    const end = findScheduledEnd([buildSchedule()], new Date(`2027-01-11T${time}Z`));

    expect(end).toEqual(new Date('2027-01-11T10:00Z'));
  });

  it.each(['08:49:59', '10:00:00'])('does not apply at %s', (time) => {
    expect(findScheduledEnd([buildSchedule()], new Date(`2027-01-11T${time}Z`))).toBeNull();
  });
});

it.each([
  { weekday: 1, dayName: 'Monday', date: '2027-01-11' },
  { weekday: 7, dayName: 'Sunday', date: '2027-01-17' },
])('reads weekday $weekday as $dayName', ({ weekday, date }) => {
  const end = findScheduledEnd(
    [buildSchedule({ weekdays: [weekday] })],
    new Date(`${date}T09:30Z`),
  );

  expect(end).toEqual(new Date(`${date}T10:00Z`));
});

it('ignores a schedule for another weekday', () => {
  const tuesdaySchedule = buildSchedule({ weekdays: [2] });

  expect(findScheduledEnd([tuesdaySchedule], new Date('2027-01-11T09:30Z'))).toBeNull();
});

it('prefers the schedule that covers the tap to one that is about to start', () => {
  const schedules = [buildSchedule({ startTime: '10:00', endTime: '11:00' }), buildSchedule()];

  const end = findScheduledEnd(schedules, new Date('2027-01-11T09:55Z'));

  expect(end).toEqual(new Date('2027-01-11T10:00Z'));
});

it.each([
  {
    behaviour: 'applies a schedule that starts just after midnight',
    schedule: { weekdays: [2], startTime: '00:00', endTime: '07:00' },
    now: '2027-01-11T23:55Z',
    expectedEnd: '2027-01-12T07:00Z',
  },
  {
    behaviour: 'uses the weekday of a timezone ahead of UTC',
    schedule: { weekdays: [1], timezone: 'Pacific/Auckland' },
    now: '2027-01-11T09:30+13:00',
    expectedEnd: '2027-01-11T10:00+13:00',
  },
  {
    behaviour: 'uses the weekday of a timezone behind UTC',
    schedule: { weekdays: [1], endTime: '20:00', timezone: 'America/Los_Angeles' },
    now: '2027-01-11T19:30-08:00',
    expectedEnd: '2027-01-11T20:00-08:00',
  },
  {
    behaviour: 'ends at local time on the day that daylight saving starts',
    schedule: { startTime: '00:00', endTime: '07:00', timezone: 'Europe/London' },
    now: '2027-03-28T00:30Z',
    expectedEnd: '2027-03-28T07:00+01:00',
  },
  {
    behaviour: 'ends at local time on the day that daylight saving ends',
    schedule: { startTime: '00:00', endTime: '07:00', timezone: 'Europe/London' },
    now: '2027-10-31T00:30+01:00',
    expectedEnd: '2027-10-31T07:00Z',
  },
  {
    behaviour: 'moves a skipped end forward by the gap, east of UTC',
    schedule: { startTime: '00:00', endTime: '02:30', timezone: 'Europe/Berlin' },
    now: '2027-03-28T00:30+01:00',
    expectedEnd: '2027-03-28T03:30+02:00',
  },
  {
    behaviour: 'moves a skipped end forward by the gap, west of UTC',
    schedule: { startTime: '00:00', endTime: '02:30', timezone: 'America/New_York' },
    now: '2027-03-14T00:30-05:00',
    expectedEnd: '2027-03-14T03:30-04:00',
  },
])('$behaviour', ({ schedule, now, expectedEnd }) => {
  expect(findScheduledEnd([buildSchedule(schedule)], new Date(now))).toEqual(new Date(expectedEnd));
});

it('ignores a schedule in a timezone that the phone does not know', () => {
  const schedule = buildSchedule({ timezone: 'Europe/Atlantis' });

  expect(findScheduledEnd([schedule], new Date('2027-01-11T09:30Z'))).toBeNull();
});
