import { fireEvent, screen } from '@testing-library/react-native';

import {
  getButton,
  installFakeTimers,
  openTab,
  pressButton,
  pressControl,
  renderLockedApp,
  renderMemberApp,
  reopenApp,
  runAndFlush,
} from '../testing/render-app';

beforeEach(installFakeTimers);

async function renderPicker(exemptPackageLimit: number) {
  const app = await renderMemberApp({ exemptPackageLimit });
  await openTab('Settings');
  await pressButton('Essential apps');
  return app;
}

test('saves the chosen app', async () => {
  await renderPicker(2);
  await pressControl('checkbox', 'Glucose Monitor');

  await pressButton('Save');

  expect(getButton('Essential apps, 1 of 2')).toBeOnTheScreen();
});

test('lists a saved app first', async () => {
  await renderPicker(1);
  await pressControl('checkbox', 'Speech Board');
  await pressButton('Save');

  await pressButton('Essential apps');

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Speech Board');
});

test('disables the other apps at the limit', async () => {
  await renderPicker(1);

  await pressControl('checkbox', 'Glucose Monitor');

  expect(screen.getByRole('checkbox', { name: 'Chatter' })).toBeDisabled();
});

test('filters the apps by name', async () => {
  await renderPicker(1);

  await runAndFlush(() =>
    fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search apps' }), ' GLUC'),
  );

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Glucose Monitor');
});

test('cannot be opened while locked', async () => {
  await renderLockedApp({ exemptPackageLimit: 1 });

  await openTab('Settings');

  expect(getButton('Essential apps, Not while locked')).toBeDisabled();
});

test('asks to choose again after the limit is lowered', async () => {
  const app = await renderPicker(2);
  await pressControl('checkbox', 'Glucose Monitor');
  await pressControl('checkbox', 'Hearing Aid');
  await pressButton('Save');
  app.member.exemptPackageLimit = 1;

  await reopenApp(app);

  expect(getButton('Essential apps, Choose again')).toBeOnTheScreen();
});
