import { updateMember } from '@hushblock/api-client';

import { holdRequests, reopenApp, test } from './capture';

test('Settings', async ({ phone, organisation, captureState, captureCrowdedState }) => {
  await phone.setUpMember(await organisation.addMember('Maya Okafor'));
  await phone.openTab('Settings');
  await captureCrowdedState('settings', 'This phone');

  for (const [name, row, expectedText, closeLabel] of [
    ['group', /^Riverside School/, 'Your role', 'Done'],
    ['read-method', /^Lock with/, 'Tap the phone on the block', 'Done'],
    ['permissions', /^Permissions/, 'The lock has what it needs', 'Back'],
    ['privacy', /^What your group sees/, 'They never see', 'Back'],
    ['sign-out', /^Sign out/, 'Sign out?', 'Cancel'],
  ] as const) {
    await phone.getButton(row).click();
    await captureState(`settings-${name}`, expectedText);
    await phone.getButton(closeLabel).click();
  }

  await phone.getButton('What your group sees').click();
  await phone.app.getByRole('alert').scrollIntoViewIfNeeded();
  await captureState('settings-privacy-end', 'Locks are kept for');
});

test('Data deletion', async ({ phone, organisation, captureState }) => {
  await phone.setUpMember(await organisation.addMember('Maya Okafor'));
  await phone.openTab('Settings');
  await phone.getButton('Request data deletion').click();
  await captureState('deletion-confirmation', 'Delete your data?');

  const failRequests = await holdRequests(phone, '/deletion');
  await phone.getButton('Delete my data').click();
  await captureState('deletion-sending', 'Delete your data?');
  await failRequests();
  await captureState('deletion-failed', "Can't reach the server");

  await phone.getButton('Delete my data').click();
  await captureState('deletion-requested', 'Deletion requested');
});

test('Essential apps', async ({ phone, organisation, captureState, captureCrowdedState }) => {
  const { client, memberId } = organisation.administrator;
  const setLimit = (exemptPackageLimit: number) =>
    updateMember({ client, path: { member_id: memberId }, body: { exemptPackageLimit } });
  await setLimit(2);
  await phone.setUpMember(organisation.administrator);
  await phone.openTab('Settings');
  await phone.getButton(/^Essential apps/).click();
  await phone.app.getByRole('checkbox', { name: 'Glucose Monitor' }).click();
  await captureCrowdedState('essential-apps', '1 of 2 chosen');

  await phone.getButton('Back').click();
  await captureState('essential-apps-discard', 'Leave without saving?');
  await phone.getButton('Keep choosing').click();

  await phone.app.getByRole('checkbox', { name: 'Hearing Aid' }).click();
  await phone.app.getByRole('searchbox').pressSequentially('phone');
  await captureState('essential-apps-no-match', 'No apps found');
  await phone.getButton('Save').click();

  await phone.openTab('Home');
  await setLimit(1);
  await reopenApp(phone);
  await captureState('home-essential-apps-lowered', 'limit was lowered');
  await phone.getButton('Choose').click();
  await captureState('essential-apps-lowered', 'Your limit is now 1');
});
