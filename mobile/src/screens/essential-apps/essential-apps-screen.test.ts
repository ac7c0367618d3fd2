import { fireEvent, screen } from '@testing-library/react-native';

import {
  getButton,
  installFakeTimers,
  openTab,
  pressButton,
  pressControl,
  renderLockedApp,
  renderMemberApp,
  returnToApp,
  runAndFlush,
} from '../testing/render-app';

installFakeTimers();

async function renderPicker(exemptPackageLimit: number) {
  const app = await renderMemberApp({ exemptPackageLimit });
  await openTab('Settings');
  await pressButton('Essential apps');
  return app;
}

it('saves the chosen app', async () => {
  await renderPicker(2);
  await pressControl('checkbox', 'Glucose Monitor');

  await pressButton('Save');

  expect(getButton('Essential apps, 1 of 2')).toBeOnTheScreen();
});

it('lists a saved app first', async () => {
  await renderPicker(1);
  await pressControl('checkbox', 'Speech Board');
  await pressButton('Save');

  await pressButton('Essential apps');

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Speech Board');
});

it('disables the other apps at the limit', async () => {
  await renderPicker(1);

  await pressControl('checkbox', 'Glucose Monitor');

  expect(screen.getByRole('checkbox', { name: 'Chatter' })).toBeDisabled();
});

it('filters the apps by name', async () => {
  await renderPicker(1);

  await runAndFlush(() =>
    fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search apps' }), ' GLUC'),
  );

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Glucose Monitor');
});

it('cannot be opened while locked', async () => {
  await renderLockedApp({ exemptPackageLimit: 1 });

  await openTab('Settings');

  expect(getButton('Essential apps, Not while locked')).toBeDisabled();
});

it('asks to choose again after the limit is lowered', async () => {
  const app = await renderPicker(2);
  await pressControl('checkbox', 'Glucose Monitor');
  await pressControl('checkbox', 'Hearing Aid');
  await pressButton('Save');
  app.member.exemptPackageLimit = 1;

  await returnToApp(app);

  expect(getButton('Essential apps, Choose again')).toBeOnTheScreen();
});

describe('Back', () => {
  async function pressBackWithUnsavedChoice() {
    await renderPicker(1);
    await pressControl('checkbox', 'Glucose Monitor');
    await pressButton('Back');
  }

  it('closes the picker at once when nothing has changed', async () => {
    await renderPicker(1);

    await pressButton('Back');

    expect(getButton('Essential apps, 0 of 1')).toBeOnTheScreen();
  });

  it('keeps an unsaved choice on "Keep choosing"', async () => {
    await pressBackWithUnsavedChoice();

    await pressButton('Keep choosing');

    expect(screen.getByRole('checkbox', { name: 'Glucose Monitor' })).toBeChecked();
  });

  it('saves nothing on "Discard changes"', async () => {
    await pressBackWithUnsavedChoice();

    await pressButton('Discard changes');

    expect(getButton('Essential apps, 0 of 1')).toBeOnTheScreen();
  });
});
