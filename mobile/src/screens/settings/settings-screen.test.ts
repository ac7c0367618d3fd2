import { screen } from '@testing-library/react-native';

import type { FakeOrganisation } from '../../../../dev/fake-api';
import { createMemberTestApp } from '../../../../dev/test-app/create-test-app';
import {
  getAlert,
  getButton,
  getHeading,
  installFakeTimers,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderLockedApp,
  renderMemberApp,
} from '../testing/render-app';

installFakeTimers();

async function renderSettings() {
  const app = await renderMemberApp();
  await openTab('Settings');
  return app;
}

it.each(['Maya Okafor', 'maya@example.com', 'Riverside School', 'Hushblock 1.0.0'])(
  'shows "%s"',
  async (text) => {
    await renderSettings();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it.each(['Set up a block', 'Essential apps'])(
  'hides "%s" from an ordinary member',
  async (name) => {
    await renderSettings();

    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  },
);

it('switches Home to the QR', async () => {
  await renderSettings();
  await pressButton('Lock with, NFC');

  await pressControl('radio', 'QR');
  await pressButton('Done');
  await openTab('Home');

  expect(getButton('Scan QR')).toBeOnTheScreen();
});

it('signs out after a confirmation', async () => {
  await renderSettings();
  await pressButton('Sign out');

  await pressButton('Yes, sign out');

  expect(getButton('Sign in')).toBeOnTheScreen();
});

it('disables sign-out, with its reason, while locked', async () => {
  await renderLockedApp();

  await openTab('Settings');

  expect(getButton('Sign out, Not while locked')).toBeDisabled();
});

describe('data deletion', () => {
  async function renderDeletionSheet() {
    const app = await renderSettings();
    await pressButton('Request data deletion');
    return app;
  }

  it('sends nothing when cancelled', async () => {
    const app = await renderDeletionSheet();

    await pressButton('Cancel');

    expect(app.account.deletionRequestedAt).toBeNull();
  });

  it('marks the button as busy while sending', async () => {
    const app = await renderDeletionSheet();
    app.network.setFault('delayedResponse');

    await pressButton('Delete my data');

    expect(getButton('Delete my data')).toBeBusy();
  });

  it('confirms the request', async () => {
    await renderDeletionSheet();

    await pressButton('Delete my data');

    expect(getHeading('Deletion requested')).toBeOnTheScreen();
  });

  it('can be sent again after a failure', async () => {
    const app = await renderDeletionSheet();
    app.network.setFault('captivePortal');

    await pressButton('Delete my data');

    expect(getAlert(/Can't reach the server/)).toBeOnTheScreen();
    expect(getButton('Delete my data')).toBeEnabled();
  });
});

describe('"What your group sees"', () => {
  async function renderPrivacyScreen(organisation: Partial<FakeOrganisation>) {
    const app = await createMemberTestApp();
    Object.assign(app.organisation, organisation);
    await renderApp(app);
    await openTab('Settings');
    await pressButton('What your group sees');
  }

  it("states the organisation's retention", async () => {
    await renderPrivacyScreen({ retentionMonths: 6 });

    expect(screen.getByText('Locks are kept for 6 months')).toBeOnTheScreen();
  });

  it.each([
    ['school', 'Your classes'],
    ['company', 'Your teams'],
  ] as const)('lists the rosters of a %s as "%s"', async (type, expectedTitle) => {
    await renderPrivacyScreen({ type });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('lists no rosters for a family', async () => {
    await renderPrivacyScreen({ type: 'family' });

    expect(screen.queryByText(/Your (classes|teams)/)).not.toBeOnTheScreen();
  });
});
