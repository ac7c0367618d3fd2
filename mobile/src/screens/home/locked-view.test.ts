import { screen } from '@testing-library/react-native';

import { createMemberTestApp } from '../../../../dev/test-app/create-test-app';
import {
  getAlert,
  getHeading,
  installFakeTimers,
  renderApp,
  renderLockedApp,
  renderMemberApp,
  returnToApp,
  runAndFlush,
  tapTag,
} from '../testing/render-app';

installFakeTimers();

it('shows the block, the start and the 12-hour limit', async () => {
  await renderLockedApp();

  expect(getHeading('Library')).toBeOnTheScreen();
  expect(screen.getByLabelText('Started: 9:02')).toBeOnTheScreen();
  expect(screen.getByLabelText('12-hour limit: 21:02')).toBeOnTheScreen();
});

it('says that calls and SMS still work', async () => {
  await renderLockedApp();

  expect(screen.getByText('Calls and SMS still work')).toBeOnTheScreen();
});

it('counts down to a scheduled end', async () => {
  const app = await createMemberTestApp();
  app.blocks.library.defaultLockMinutes = 58;
  await renderApp(app);

  await tapTag(app, app.blocks.library.payload);

  expect(screen.getByLabelText('Schedule ends: 10:00')).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: '58 minutes left' })).toBeOnTheScreen();
});

it("follows the phone's 12-hour setting", async () => {
  const app = await renderMemberApp();
  app.controls.setDeviceState({ uses24HourFormat: false });

  await tapTag(app, app.blocks.library.payload);

  expect(screen.getByLabelText('12-hour limit: 9:02 pm')).toBeOnTheScreen();
});

it('has no button but the one that opens the Scanner', async () => {
  await renderLockedApp();

  expect(screen.getByRole('button')).toHaveAccessibleName('Use the QR instead');
});

it('stays locked after a tap on another block', async () => {
  const app = await renderLockedApp();

  await tapTag(app, app.blocks.scienceLab.payload);

  expect(getAlert('Use the block you locked with')).toBeOnTheScreen();
  expect(screen.getByText('Locked')).toBeOnTheScreen();
});

it('warns when protection is turned off', async () => {
  const app = await renderLockedApp();

  await runAndFlush(() => app.controls.setProtection({ accessibility: false }));

  expect(getAlert('Lock protection off')).toBeOnTheScreen();
});

it('stays locked and says so when the sign-in expires', async () => {
  const app = await renderLockedApp();
  app.api.expireSignIns();

  await returnToApp(app);

  expect(getAlert('Your sign-in has expired')).toBeOnTheScreen();
  expect(screen.getByText('Locked')).toBeOnTheScreen();
});

describe('countdown', () => {
  function listElementsOutsideTimer() {
    const timerElements = screen.getByRole('timer').findAll(() => true);
    return screen.root.findAll(
      (element) => typeof element.type === 'string' && !timerElements.includes(element),
    );
  }

  it('advances each second', async () => {
    await renderLockedApp();

    await runAndFlush(() => jest.advanceTimersByTime(1000));

    expect(screen.getByRole('timer')).toHaveTextContent(/11:59:59/);
  });

  it('re-renders nothing but itself', async () => {
    await renderLockedApp();
    await runAndFlush(() => jest.advanceTimersByTime(1000));
    // An element receives a new props object whenever the component that owns it renders.
    const previousProps = new Set(listElementsOutsideTimer().map((element) => element.props));

    await runAndFlush(() => jest.advanceTimersByTime(3000));

    const renderedElements = listElementsOutsideTimer().filter(
      ({ props }) => !previousProps.has(props),
    );
    expect(screen.getByRole('timer')).toHaveTextContent(/11:59:56/);
    expect(renderedElements.map((element) => element.type)).toEqual([]);
  });
});
