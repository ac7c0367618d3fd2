import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import {
  createMemberTestApp,
  type MemberOptions,
  type TestApp,
} from '../../../../dev/test-app/create-test-app';
import { AppRoot } from '../../app-root';

/** Thursday 14 January 2027, 9:02 in the local timezone. */
const START_TIME = new Date(2027, 0, 14, 9, 2);

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 412, height: 915 },
  insets: { top: 40, right: 0, bottom: 20, left: 0 },
};

/** Call it at the top of a test file. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
  afterEach(() => jest.restoreAllMocks());
}

/** Runs the pending promises, due timers and renders. */
function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

/** A promise that `action` returns is not awaited, so a test can see the pending state. */
export async function runAndFlush(action: () => unknown) {
  await act(async () => {
    action();
  });
  await flushUpdates();
}

export async function renderApp<App extends TestApp>(app: App) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <AppRoot adapters={app.adapters} config={app.config} />
    </SafeAreaProvider>,
  );
  await flushUpdates();
  return app;
}

export async function renderMemberApp(options?: MemberOptions) {
  return renderApp(await createMemberTestApp(options));
}

/** Locked on the Library block at `START_TIME`, with no schedule. */
export async function renderLockedApp(options?: MemberOptions) {
  const app = await renderMemberApp(options);
  await tapTag(app, app.blocks.library.payload);
  return app;
}

export function tapTag(app: TestApp, text: string) {
  return runAndFlush(() => app.controls.tapTag(text));
}

export function advanceMinutes(app: TestApp, minutes: number) {
  return runAndFlush(() => app.controls.advanceTime(minutes * 60_000));
}

/** Leaves the app and returns, which makes it read permissions and sync. */
export async function returnToApp(app: TestApp) {
  await runAndFlush(() => app.controls.openApp('launcher'));
  await runAndFlush(() => app.controls.openApp('hushblock'));
}

export function pressControl(role: string, name: string | RegExp) {
  return runAndFlush(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

export function getAlert(name: string | RegExp) {
  return screen.getByRole('alert', { name });
}
