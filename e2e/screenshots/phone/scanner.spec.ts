import { reopenApp, test } from './capture';

test('Scanner', async ({ phone, organisation, captureState, captureCrowdedState }) => {
  await phone.setUpMember(organisation.administrator);
  await phone.setDeviceState({ nfcState: 'unsupported', cameraPermission: 'requestable' });
  await reopenApp(phone);
  await phone.getButton('Scan QR').click();
  await captureState('scanner-asking', 'Allow the camera');

  await phone.answerPermissionPrompt(false);
  await captureCrowdedState('scanner-denied', 'Camera access is off');

  await phone.setDeviceState({ cameraPermission: 'granted' });
  await reopenApp(phone);
  await phone.getButton('Turn torch on').click();
  await captureCrowdedState('scanner-torch', 'Point the camera');

  await phone.setDeviceState({ isCameraAvailable: false });
  await captureState('scanner-unavailable', 'Camera unavailable');
});

test('Scanner denied during a lock started by NFC', async ({
  phone,
  organisation,
  captureState,
}) => {
  const block = await organisation.addBlock('Library');
  await phone.setUpMember(organisation.administrator);
  await phone.lockWithBlock(block);
  await phone.setDeviceState({ cameraPermission: 'blocked' });

  await phone.getButton('Use the QR instead').click();
  await captureState('scanner-denied-locked', 'Tap with NFC instead');
});
