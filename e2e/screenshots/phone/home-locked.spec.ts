import { createSchedule, releaseAllLocks } from '@hushblock/api-client';

import { expireSignIn, getThursdayAt, LONGEST_LABEL, reopenApp, test } from './capture';

test('A scheduled lock', async ({ phone, organisation, captureState, captureCrowdedState }) => {
  const block = await organisation.addBlock('Science Lab 2');
  const otherBlock = await organisation.addBlock('Library');
  await createSchedule({
    client: organisation.administrator.client,
    path: { block_id: block.id },
    body: { weekdays: [4], startTime: '09:00', endTime: '10:00' },
  });
  await phone.setUpMember(await organisation.addMember('Maya Okafor'));
  await phone.setWallClock(getThursdayAt('09:02'));
  await phone.lockWithBlock(block);
  await phone.advanceTime({ minutes: 20, seconds: 30 });
  await captureCrowdedState('home-locked', 'Schedule ends');

  await phone.tapTag(otherBlock.payload);
  await captureState('home-locked-wrong-block', 'Use the block you locked with');
  await phone.app.getByRole('alert').waitFor({ state: 'hidden' });

  await phone.advanceTime({ minutes: 38 });
  await captureCrowdedState('lock-ended-schedule', 'Unlocked after');
  await phone.tapTag(block.payload);
  await captureState('lock-ended-already', 'Your lock has already ended');
});

test('A 12-hour lock with the longest label', async ({
  phone,
  organisation,
  captureState,
  captureCrowdedState,
}) => {
  const block = await organisation.addBlock(LONGEST_LABEL);
  await phone.setDeviceState({ uses24HourFormat: false });
  await phone.setUpMember(organisation.administrator);
  await phone.lockWithBlock(block);
  await phone.advanceTime({ minutes: 75 });
  await captureState('home-locked-hours', '12-hour limit');

  await phone.setDeviceState({ nfcState: 'unsupported' });
  await phone.setProtection({ accessibility: false });
  await captureCrowdedState('home-locked-qr-protection-off', 'Lock protection off');

  await phone.advanceTime({ hours: 11 });
  await captureState('lock-ended-timeout', 'Unlocked after');
});

test('A released lock', async ({ phone, organisation, captureState }) => {
  const block = await organisation.addBlock('Library');
  await phone.setUpMember(organisation.administrator);
  const upload = phone.page.waitForResponse('**/sessions/sync');
  await phone.lockWithBlock(block);
  await upload;
  await phone.advanceTime({ minutes: 35 });
  await releaseAllLocks({ client: organisation.administrator.client, body: {} });
  await reopenApp(phone);
  await captureState('lock-ended-remote', 'Unlocked after');
});

test('A lock after the sign-in expires', async ({ phone, organisation, captureState }) => {
  const block = await organisation.addBlock('Library');
  await phone.setUpMember(organisation.administrator);
  await phone.lockWithBlock(block);
  await expireSignIn(phone);
  await captureState('home-locked-sign-in-expired', 'Your sign-in has expired');

  await phone.openTab('Settings');
  await captureState('settings-locked', 'Not while locked');
});
