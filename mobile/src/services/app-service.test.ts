import { createMemberTestApp, createTestApp } from '../../../dev/test-app/create-test-app';
import { createServices } from './create-services';
import { flushPromises, installFakeTimers } from './testing/fake-timers';
import { launchMemberApp, launchTestApp } from './testing/launch-app';
import { silenceWarnings } from './testing/silence-warnings';

installFakeTimers();

it('opens Home without waiting for the server', async () => {
  const { app, network } = await launchMemberApp();
  network.setFault('timeout');

  await app.restartApp();

  expect(app.services.stores.launch.getState().status).toBe('ready');
  expect(app.stage).toBe('home');
});

it('opens Home during a lock when the tokens are lost and storage is full', async () => {
  silenceWarnings();
  const { app, blocks, controls, stores } = await launchMemberApp();
  controls.tapTag(blocks.library.payload);
  await flushPromises();
  stores.secureStorage.setState({}, true);
  controls.setDeviceState({ isStorageFull: true });

  await app.restartApp();

  expect(app.services.stores.launch.getState().status).toBe('ready');
  expect(app.stage).toBe('home');
});

it('asks for an update when storage is from a later release', async () => {
  silenceWarnings();
  const testApp = createTestApp({ storage: { lock: '{"formatVersion":2,"value":{}}' } });

  const { app } = await launchTestApp(testApp);

  expect(app.services.stores.launch.getState().status).toBe('updateRequired');
});

it('launches on a retry after a failed read', async () => {
  silenceWarnings();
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
