import { installFakeTimers } from '../testing/fake-timers';
import { launchMemberApp } from '../testing/launch-app';

installFakeTimers();

it('keeps the cached copy when the ETag matches', async () => {
  const { app } = await launchMemberApp();
  const cachedState = app.services.stores.blockChecks.getState();

  await app.returnToApp();

  expect(app.listRequests('GET /blocks/checks')).toHaveLength(1);
  expect(app.services.stores.blockChecks.getState()).toBe(cachedState);
});

it("does not accept the previous account's blocks", async () => {
  const { api, app, blocks, network, setSignInAccount } = await launchMemberApp();
  const otherSchool = api.addOrganisation('Hillcrest School', 'HLCR2345');
  const { account } = api.addMember(otherSchool, api.addAccount('Ida Larsen', 'ida@example.com'));
  await app.services.auth.signOut();
  network.setFault('serverError', 'GET /blocks/checks');
  setSignInAccount(account);
  await app.signIn();

  await app.tapTag(blocks.library.payload);

  expect(app.readResults).toEqual(['blocksNotDownloaded']);
});
