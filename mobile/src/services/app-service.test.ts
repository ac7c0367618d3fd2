import { createMemberTestApp, createTestApp } from '../../../dev/test-app/create-test-app';
import formatVersion1 from '../store/testing/format-version-1.json';
import { createServices } from './create-services';
import {
  captureWarnings,
  flushPromises,
  installFakeTimers,
  launchMemberApp,
  launchTestApp,
} from './testing/running-app';

installFakeTimers();

it('opens Home without waiting for the server', async () => {
  const { app, network } = await launchMemberApp();
  network.setFault('timeout');

  await app.restartApp();

  expect(app.services.stores.launch.getState().status).toBe('ready');
  expect(app.stage).toBe('home');
});

it('asks for an update when storage is from a later release', async () => {
  captureWarnings();
  const testApp = createTestApp({ storage: { lock: '{"formatVersion":2,"value":{}}' } });

  const { app } = await launchTestApp(testApp);

  expect(app.services.stores.launch.getState().status).toBe('updateRequired');
});

it('launches on a retry after a failed read', async () => {
  captureWarnings();
  const { adapters, config } = await createMemberTestApp();
  jest.spyOn(adapters.storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));
  const { app, stores } = createServices(adapters, config);
  const statuses: string[] = [];
  stores.launch.subscribe(({ status }) => statuses.push(status));

  await app.startApp();
  await app.startApp();

  expect(statuses).toEqual(['failed', 'ready']);
});

it('leaves no timer after a repeated start and stop', async () => {
  const { adapters, config } = await createMemberTestApp();
  const { app } = createServices(adapters, config);

  await Promise.all([app.startApp(), app.startApp()]);
  await flushPromises();
  app.stopApp();

  expect(jest.getTimerCount()).toBe(0);
});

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
