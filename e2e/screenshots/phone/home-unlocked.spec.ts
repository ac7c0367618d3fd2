import { randomUUID } from 'node:crypto';

import { reopenApp, test } from './capture';

test('Home with each reader', async ({
  phone,
  organisation,
  captureState,
  captureCrowdedState,
}) => {
  await organisation.addBlock('Library');
  await phone.setUpMember(organisation.administrator);

  await phone.setDeviceState({ nfcState: 'unsupported' });
  await captureState('home-no-nfc', 'This phone has no NFC');
  await phone.setDeviceState({ nfcState: 'disabled', isOnline: false });
  await captureCrowdedState('home-nfc-off-offline', 'Offline.');
  await phone.setDeviceState({ nfcState: 'enabled', isOnline: true });
  await phone.setProtection({ accessibility: false });
  await captureState('home-permission-lost', 'A permission is off');
});

test('Home with rejected taps', async ({ phone, organisation, captureState }) => {
  await phone.page.route('**/blocks/checks', (route) => route.abort());
  await phone.setUpMember(organisation.administrator);
  await captureState('home-blocks-not-downloaded', 'Blocks not downloaded yet');
  await phone.tapTag(`blk1:${randomUUID()}:0123abcd`);
  await captureState('home-rejected-not-downloaded', 'Connect to download');

  await phone.page.unrouteAll();
  await reopenApp(phone);
  await phone.app.getByText('Your group has no blocks yet').waitFor();
  await phone.tapTag(`blk1:${randomUUID()}:0123abcd`);
  await captureState('home-rejected-unregistered', "This block isn't registered");
  await phone.tapTag(null);
  await captureState('home-rejected-foreign-tag', 'Not a lock block');
});

test('Home with a failing upload and a failing save', async ({
  phone,
  organisation,
  captureState,
}) => {
  const block = await organisation.addBlock('Library');
  await phone.setUpMember(organisation.administrator);
  await phone.page.route('**/sessions/sync', (route) => route.abort());
  await phone.lockWithBlock(block);
  await phone.advanceTime({ minutes: 25 });
  await phone.tapTag(block.payload);
  await captureState('lock-ended-tap', 'Unlocked after');
  await phone.dismissLockEndedSheet();
  await captureState('home-uploads-waiting', '1 lock waiting to upload');

  await phone.openTab('History');
  await captureState('history-not-uploaded', 'Not uploaded yet');

  await phone.openTab('Home');
  await phone.advanceTime({ minutes: 1 });
  await phone.setDeviceState({ isStorageFull: true });
  await phone.tapTag(block.payload);
  await captureState('home-rejected-not-saved', "That didn't save");
});
