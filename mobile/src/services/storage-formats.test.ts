import { createTestApp } from '../../../dev/test-app/create-test-app';
import formatVersion1 from '../store/testing/format-version-1.json';
import { installFakeTimers } from './testing/fake-timers';
import { launchTestApp } from './testing/launch-app';

installFakeTimers();

// The fixture is what released phones hold. Never regenerate it: add one for each new version.
describe('storage of format version 1', () => {
  function serialiseItems(items: object) {
    return Object.fromEntries(
      Object.entries(items).map(([key, envelope]) => [key, JSON.stringify(envelope)]),
    );
  }

  function launchFromFixture() {
    return launchTestApp(
      createTestApp({
        device: { isOnline: false },
        storage: serialiseItems(formatVersion1.storage),
        secureStorage: serialiseItems(formatVersion1.secureStorage),
      }),
    );
  }

  it('opens with its active lock, essential apps and device token', async () => {
    const { stores } = await launchFromFixture();

    expect(stores.lockModule.getState()).toMatchObject({
      lock: {
        request: { blockLabel: 'Science Lab 2', scheduledEndAtMs: Date.parse('2027-01-13T10:00Z') },
      },
      essentialPackages: ['com.example.glucose'],
      credentials: { deviceToken: 'device-aaaaaaaa-0000-4000-8000-000000000010' },
    });
  });

  it('opens with its queue and history', async () => {
    const { app } = await launchFromFixture();

    expect(app.historyEntries).toMatchObject([
      { endedAtMs: Date.parse('2027-01-13T08:00Z'), syncState: 'pending' },
      { endedAtMs: Date.parse('2027-01-12T10:00Z'), syncState: 'synced' },
    ]);
  });

  it('opens with its block checks', async () => {
    const { app } = await launchFromFixture();

    await app.tapTag('blk1:aaaaaaaa-0000-4000-8000-000000000003:ab000003');

    expect(app.readResults).toEqual(['wrongBlock']);
  });

  it('opens signed in', async () => {
    const { app } = await launchFromFixture();

    expect(app.services.stores.account.getState()).toMatchObject({
      isSignInExpired: false,
      profile: { account: { displayName: 'Maya Okafor' } },
    });
  });
});
