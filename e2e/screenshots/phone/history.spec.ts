import type { SyncRequest } from '@hushblock/api-client';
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

test('A rejected lock with a clock change', async ({
  phone,
  organisation,
  captureCrowdedState,
}) => {
  const block = await organisation.addBlock('Library');
  await phone.page.route('**/sessions/sync', (route) => {
    const { sessions } = route.request().postDataJSON() as SyncRequest;
    const results = sessions.map(({ id }) => ({ id, status: 'rejected', code: 'block_not_found' }));
    return route.fulfill({ json: { results, removed: false } });
  });
  await phone.setWallClock(getThursdayAt('09:02'));
  await phone.setUpMember(organisation.administrator);
  await phone.lockWithBlock(block);
  await phone.advanceTime({ minutes: 25 });
  await phone.setWallClock(getThursdayAt('11:00'));
  await phone.unlockWithBlock(block);

  await phone.openTab('History');
  await captureCrowdedState('history-flags', 'Not accepted');

  await phone.getButton(/Clock changed/).click();
  await captureCrowdedState('history-flags-detail', 'The server refused this lock');
});

test('History that cannot be read', async ({ phone, organisation, captureState }) => {
  await phone.page.evaluate(() => {
    Object.assign(window.previewPhone?.adapters.storage ?? {}, {
      getAllKeys: () => Promise.reject(new Error('The database is locked')),
    });
  });
  await phone.setUpMember(organisation.administrator);

  await phone.openTab('History');
  await captureState('history-failed', "Couldn't load your history");
});
