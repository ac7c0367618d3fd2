import type { Page } from '@playwright/test';

import { uploadLockSession } from '../../harness/lock-sessions';
import type { TestOrganisation } from '../../harness/organisation';
import { clickButton, confirmDialog, selectMenuItem, selectOption } from '../support/actions';
import { createSchoolLogin, LONGEST_LABEL, type PanelState } from './panel-state';

async function selectClass(page: Page) {
  await selectOption(page, 'Filter by class', 'Class 9B');
  await page.getByText('of 25 locked').waitFor();
}

async function addLocksWithLongNames(school: TestOrganisation) {
  const block = await school.addBlock(LONGEST_LABEL);
  await uploadLockSession(await school.addMember('Leo Martin'), block);
  const member = await school.addMember('Maximiliana Wolfeschlegelsteinhausen-Bergerdorff');
  await uploadLockSession(member, block, { interrupted: true, clockChanged: true });
}

export const LOCK_STATES: PanelState[] = [
  { name: 'dashboard', path: 'dashboard' },
  { name: 'dashboard-90-days', path: 'dashboard?days=90' },
  { name: 'dashboard-no-locks', path: 'dashboard?startDate=2020-01-01&endDate=2020-01-31' },
  {
    name: 'dashboard-dates',
    path: 'dashboard',
    interact: (page) => selectMenuItem(page, 'Last 14 days', 'Choose dates'),
  },
  {
    name: 'dashboard-export',
    path: 'dashboard',
    interact: (page) => clickButton(page, 'Export CSV'),
  },
  { name: 'dashboard-locks', path: 'dashboard/locks' },
  { name: 'live-locks', path: 'live-locks' },
  { name: 'live-locks-class', path: 'live-locks', interact: selectClass },
  {
    name: 'live-locks-statuses',
    path: 'live-locks',
    interact: (page) => clickButton(page, 'What each status means'),
  },
  {
    name: 'live-locks-no-matches',
    path: 'live-locks',
    interact: async (page) => {
      await page.getByRole('searchbox').fill('Zebedee');
      await page.getByText('No matches').waitFor();
    },
  },
  {
    name: 'live-locks-release-all',
    path: 'live-locks',
    interact: async (page) => {
      await selectClass(page);
      await clickButton(page, /^Release all/);
    },
  },
  {
    name: 'live-locks-release',
    path: 'live-locks',
    getEmail: createSchoolLogin(addLocksWithLongNames),
    interact: (page) => clickButton(page, /^Release Maximiliana/),
  },
  {
    name: 'live-locks-release-progress',
    path: 'live-locks',
    getEmail: createSchoolLogin(addLocksWithLongNames),
    interact: async (page) => {
      await clickButton(page, 'Release all 2');
      await confirmDialog(page, 'Release all');
    },
  },
];
