import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { addPastLock, type PastLock } from '../../../../dev/test-app/create-test-app';
import {
  advanceMinutes,
  getAlert,
  getButton,
  getHeading,
  installFakeTimers,
  openTab,
  pressButton,
  renderLockedApp,
  renderMemberApp,
  runAndFlush,
  tapTag,
} from '../testing/render-app';

installFakeTimers();

/** A lock at 8:00 on a day of January 2027. The tests run on Thursday the 14th. */
function buildPastLock(dayOfMonth: number, minutes: number, overrides: Partial<PastLock> = {}) {
  const startedAtMs = new Date(2027, 0, dayOfMonth, 8).getTime();
  return { startedAtMs, durationMs: minutes * 60_000, ...overrides };
}

async function renderHistory(pastLocks: PastLock[]) {
  const app = await renderMemberApp({ pastLocks });
  await openTab('History');
  return app;
}

function pullToRefresh() {
  // The refresh gesture has no role or label to query.
  return runAndFlush(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}

it('shows "No locks yet" for an empty history', async () => {
  await renderHistory([]);

  expect(getHeading('No locks yet')).toBeOnTheScreen();
});

it('groups locks by day, newest first', async () => {
  await renderHistory([buildPastLock(11, 30), buildPastLock(14, 30), buildPastLock(13, 30)]);

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['History', 'Today', 'Yesterday', 'Monday 11 Jan']);
});

it.each([
  ['tap', 'Tap'],
  ['schedule', 'Schedule'],
  ['timeout', 'Timeout'],
  ['remote', 'Remote'],
] as const)('labels the end reason %s as "%s"', async (endReason, expectedLabel) => {
  await renderHistory([buildPastLock(13, 52, { endReason })]);

  expect(getButton(expectedLabel)).toHaveTextContent(/Library.*8:00 – 8:52.*52 min/);
});

it('marks a lock that has not been uploaded', async () => {
  const app = await renderLockedApp();
  app.network.setFault('serverError');
  await advanceMinutes(app, 5);
  await tapTag(app, app.blocks.library.payload);
  await pressButton('Done');

  await openTab('History');

  expect(getButton('Library')).toHaveTextContent(/Not uploaded yet/);
});

it('explains an interrupted lock in its detail sheet', async () => {
  await renderHistory([buildPastLock(13, 52, { interrupted: true })]);

  await pressButton('Interrupted');

  expect(getAlert('Lock protection was off for part of this lock.')).toBeOnTheScreen();
});

it('pages back to a week in an earlier month', async () => {
  await renderHistory([buildPastLock(-1, 45), buildPastLock(14, 30)]);

  await pressButton('Previous week');
  await pressButton('Previous week');

  expect(screen.getByText('28 Dec – 3 Jan · 1 lock')).toBeOnTheScreen();
});

it.each(['Previous week', 'Next week'])(
  'disables "%s" when every lock is in this week',
  async (name) => {
    await renderHistory([buildPastLock(14, 30)]);

    expect(getButton(name)).toBeDisabled();
  },
);

it("narrows the list to a bar's day", async () => {
  await renderHistory([buildPastLock(12, 45), buildPastLock(14, 30)]);

  await pressButton('Tuesday, 45 min');

  expect(getButton('Library')).toHaveTextContent(/45 min/);
});

it('downloads locks on pull to refresh', async () => {
  const app = await renderHistory([]);
  addPastLock(app, buildPastLock(13, 52));

  await pullToRefresh();

  expect(getButton('Library')).toBeOnTheScreen();
});

it('keeps the list when a refresh fails', async () => {
  const app = await renderHistory([buildPastLock(13, 52)]);
  app.network.setFault('serverError');

  await pullToRefresh();

  expect(getAlert(/Try again/i)).toBeOnTheScreen();
  expect(getButton('Library')).toBeOnTheScreen();
});
