import { addMinutes } from 'date-fns';

import { uploadLockSession } from '../../harness/lock-sessions';
import { getThursdayAt, LONGEST_LABEL, reopenApp, test } from './capture';

/** Block label, days from Thursday, start time, minutes and end reason. */
const PAST_LOCKS = [
  ['Science Lab 2', 0, '09:02', 58, 'schedule'],
  ['Library', 0, '08:05', 52, 'tap'],
  ['Room 14', -1, '14:01', 35, 'remote'],
  ['Exam hall', -1, '09:00', 150, 'schedule'],
  [LONGEST_LABEL, -2, '13:10', 95, 'tap'],
  ['Sports hall', -2, '09:00', 165, 'schedule'],
  ['Art studio', -3, '09:00', 250, 'schedule'],
  ['Study hall', -8, '18:30', 720, 'timeout'],
] as const;

test('History and totals', async ({ phone, organisation, captureState, captureCrowdedState }) => {
  const member = await organisation.addMember('Maya Okafor');
  for (const [label, dayOffset, startTime, minutes, endReason] of PAST_LOCKS) {
    const startedAt = getThursdayAt(startTime, dayOffset);
    const endedAt = addMinutes(startedAt, minutes).toISOString();
    await uploadLockSession(member, await organisation.addBlock(label), {
      startedAt: startedAt.toISOString(),
      scheduledEndAt: endReason === 'schedule' ? endedAt : null,
      endedAt,
      endReason,
      endMethod: endReason === 'tap' ? 'nfc' : null,
      interrupted: label === LONGEST_LABEL,
    });
  }
  await phone.setWallClock(getThursdayAt('10:04'));
  await phone.setUpMember(member);
  await captureCrowdedState('home', '1 h 50 min');

  await phone.openTab('History');
  await captureCrowdedState('history', 'Yesterday');
  await phone.getButton(/^Tuesday/).click();
  await captureCrowdedState('history-day', /Tuesday.*2 locks/);
  await phone.getButton(/Interrupted/).click();
  await captureCrowdedState('history-detail', 'Ended by');

  await phone.getButton('Done').click();
  await phone.getButton('Previous week').click();
  await captureState('history-previous-week', 'Last week');
  await phone.getButton(/^Monday/).click();
  await captureState('history-empty-day', 'No locks started');
});

test('Empty History', async ({ phone, organisation, captureState }) => {
  await phone.page.route(/\/sessions\?/, (route) => route.abort());
  await phone.setUpMember(organisation.administrator);
  await phone.openTab('History');
  await captureState('history-not-downloaded', 'Earlier locks not downloaded yet');

  await phone.page.unrouteAll();
  await reopenApp(phone);
  await phone.getButton('Try again').waitFor({ state: 'hidden' });
  await captureState('history-empty', 'No locks yet');
});
