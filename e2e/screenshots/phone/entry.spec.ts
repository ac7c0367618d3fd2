import { removeMember } from '@hushblock/api-client';

import { createAccount } from '../../harness/accounts';
import { expireSignIn, holdRequests, reopenApp, test } from './capture';

test('Welcome', async ({ phone, captureState, captureCrowdedState }) => {
  await captureCrowdedState('welcome', 'Be here.');

  const popup = await phone.openSignInPopup();
  await captureState('welcome-signing-in', 'Be here.');
  await popup.close();
  await captureState('welcome-cancelled', 'Sign-in was cancelled');

  await phone.setDeviceState({ isOnline: false });
  await phone.getButton('Sign in').click();
  await captureCrowdedState('welcome-unreachable', "Can't reach the server");
});

test('Welcome after the sign-in expires', async ({ phone, organisation, captureState }) => {
  await phone.setUpMember(organisation.administrator);
  await expireSignIn(phone);
  await captureState('welcome-expired', 'Your sign-in has expired');
});

test('Join', async ({ phone, backend, organisation, captureState, captureCrowdedState }) => {
  const codeField = phone.app.getByRole('textbox', { name: 'Invite code' });
  await phone.signIn(await createAccount(backend, 'Maya Okafor'));
  await codeField.pressSequentially('k7m');
  await captureState('join-typing', 'Join your group');

  await codeField.fill('k7mq-4xp3');
  await phone.getButton('Continue').click();
  await captureCrowdedState('join-wrong-code', 'Code not recognised');

  await codeField.clear();
  await codeField.fill(organisation.inviteCode);
  const failRequests = await holdRequests(phone, '/join/preview');
  await phone.getButton('Continue').click();
  await captureState('join-checking', 'Join your group');
  await phone.setDeviceState({ isOnline: false });
  await failRequests();
  await captureState('join-offline', "Can't reach the server");

  await phone.setDeviceState({ isOnline: true, cameraPermission: 'granted' });
  await phone.getButton(/Scan the invite QR/).click();
  await captureState('join-scanner', 'Point the camera');
  await phone.showQrCode(organisation.inviteCode);
  await captureCrowdedState('join-confirmation', 'Join Riverside School?');

  await phone.getButton('Not my group').click();
  await phone.getButton('Account').click();
  await captureState('join-account', 'Request data deletion');
});

test('Join after a removal', async ({ phone, organisation, captureCrowdedState }) => {
  const member = await organisation.addMember('Maya Okafor');
  await phone.setUpMember(member);
  await removeMember({
    client: organisation.administrator.client,
    path: { member_id: member.memberId },
  });
  await reopenApp(phone);
  await captureCrowdedState('join-removed', 'You were removed');
});

test('Permissions', async ({ phone, organisation, captureState, captureCrowdedState }) => {
  await phone.signIn(organisation.administrator);
  await captureCrowdedState('permissions-missing', 'Set up your phone');

  await phone.getButton('Open settings').click();
  await captureCrowdedState('permissions-disclosure', 'Before you turn it on');
  await phone.getButton('No thanks').click();

  await phone.getButton("Can't turn it on?").click();
  await captureState('permissions-restricted', 'Is the switch greyed out?');
  await phone.getButton('Close').click();

  await phone.setProtection({ accessibility: true, overlay: true });
  await captureState('permissions-granted', 'Granted');
});
