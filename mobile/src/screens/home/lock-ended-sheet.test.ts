import { screen } from '@testing-library/react-native';

import { createMemberTestApp } from '../../../../dev/test-app/create-test-app';
import {
  advanceMinutes,
  getHeading,
  installFakeTimers,
  pressButton,
  renderApp,
  renderLockedApp,
  returnToApp,
  runAndFlush,
  tapTag,
} from '../testing/render-app';

installFakeTimers();

async function renderAfterScheduledEnd() {
  const app = await createMemberTestApp();
  app.blocks.library.defaultLockMinutes = 58;
  await renderApp(app);
  await tapTag(app, app.blocks.library.payload);
  await advanceMinutes(app, 59);
  return app;
}

it('shows the duration after a tap', async () => {
  const app = await renderLockedApp();
  await advanceMinutes(app, 25);

  await tapTag(app, app.blocks.library.payload);

  expect(screen.root).toHaveTextContent(
    /Unlocked after\s*25 min\s*You tapped out of Library at 9:27/,
  );
});

it('explains a scheduled end', async () => {
  await renderAfterScheduledEnd();

  expect(screen.getByText(/The Library schedule ended at 10:00/)).toBeOnTheScreen();
});

it('explains a timeout when the countdown reaches zero', async () => {
  const app = await renderLockedApp();
  app.controls.advanceTime(12 * 3_600_000 - 2000);

  await runAndFlush(() => jest.advanceTimersByTime(2000));

  expect(screen.getByText(/reached the 12-hour limit at 21:02/)).toBeOnTheScreen();
});

it('explains a remote release', async () => {
  const app = await renderLockedApp();
  app.api.listLockSessions().forEach(({ id }) => app.api.releaseLockSession(id));

  await returnToApp(app);

  expect(screen.getByText(/Your group released your Library lock/)).toBeOnTheScreen();
});

it('closes with Done', async () => {
  await renderAfterScheduledEnd();

  await pressButton('Done');

  expect(screen.queryByText('Unlocked after')).not.toBeOnTheScreen();
});

it('asks before locking on a tap that follows a scheduled end', async () => {
  const app = await renderAfterScheduledEnd();

  await tapTag(app, app.blocks.library.payload);

  expect(getHeading('Your lock has already ended')).toBeOnTheScreen();
});

it('locks with "Lock again"', async () => {
  const app = await renderAfterScheduledEnd();
  await tapTag(app, app.blocks.library.payload);

  await pressButton('Lock again');

  expect(screen.getByLabelText('Started: 10:01')).toBeOnTheScreen();
});
