import { test } from '../../harness/fixtures';
import { saveScreenshots } from '../../harness/screenshots';
import { buildQueryStates, openPanelState, PANEL_STATES } from '../../panel/states';
import { clickButton } from '../../panel/support/actions';
import { PHONE_VIEWPORT } from '../../panel/support/locators';

const LIST_PAGE_PATHS = [
  'dashboard',
  'dashboard/locks',
  'live-locks',
  'blocks',
  'blocks/labels',
  'schedules',
  'members',
  'rosters',
  'activity',
];

for (const state of [...PANEL_STATES, ...LIST_PAGE_PATHS.flatMap(buildQueryStates)]) {
  test(state.name, async ({ backend, openPanel }) => {
    const page = await openPanelState(state, backend, openPanel);
    await saveScreenshots(page, `panel/${state.name}`);

    await page.setViewportSize(PHONE_VIEWPORT);
    await saveScreenshots(page, `panel/${state.name}-small`);
  });
}

test('navigation sheet', async ({ adminPage }) => {
  await adminPage.setViewportSize(PHONE_VIEWPORT);
  await clickButton(adminPage, 'More');
  await adminPage.mouse.move(0, 0);
  await saveScreenshots(adminPage, 'panel/navigation-small');
});
