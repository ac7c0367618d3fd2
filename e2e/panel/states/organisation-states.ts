import { removeMember, requestDeletion, retireBlock, updateMember } from '@hushblock/api-client';
import type { Page } from '@playwright/test';

import { uploadLockSession } from '../../harness/lock-sessions';
import type { TestOrganisation } from '../../harness/organisation';
import { clickButton, selectAction, uploadCsv } from '../support/actions';
import { createSchoolLogin, type PanelState } from './panel-state';

const CSV_WITH_PROBLEMS = `Name;Email;Class
Zoë Müller;zoe@example.com;Class 12A
Léa Fontaine;lea@example.com;Class 12A
Maya Okafor;maya@example.com;Class 9B
Tom Baker;tom.example.com;Class 12A
Ivy Lund;ivy@example.com;`;

const getLoginWithActivity = createSchoolLogin(async (school: TestOrganisation) => {
  const { client } = school.administrator;
  const block = await school.addBlock('Old gym');
  const lockedMember = await school.addMember('Sofia Rossi');
  await uploadLockSession(lockedMember, block);
  await requestDeletion({ client: lockedMember.client });
  await retireBlock({ client, path: { block_id: block.id } });
  const path = { member_id: (await school.addMember('Leo Martin')).memberId };
  await updateMember({ client, path, body: { role: 'staff', exemptPackageLimit: 1 } });
  await removeMember({ client, path });
});

async function openClass(page: Page, buttonName?: string) {
  await page.getByRole('link', { name: 'Manage Class 9B' }).click();
  await page.getByRole('table', { name: 'People' }).waitFor();
  if (buttonName) await clickButton(page, buttonName);
}

export const ORGANISATION_STATES: PanelState[] = [
  { name: 'members', path: 'members' },
  { name: 'members-poster', path: 'members/poster' },
  { name: 'members-new-code', path: 'members', interact: (page) => clickButton(page, 'New code') },
  { name: 'members-deletion-requests', path: 'members', getEmail: getLoginWithActivity },
  {
    name: 'members-edit',
    path: 'members',
    getEmail: getLoginWithActivity,
    interact: (page) => selectAction(page, 'Sofia Rossi', 'Edit role and phone'),
  },
  {
    name: 'members-remove',
    path: 'members',
    getEmail: getLoginWithActivity,
    interact: (page) => selectAction(page, 'Sofia Rossi', 'Remove'),
  },
  {
    name: 'members-removed',
    path: 'members',
    getEmail: getLoginWithActivity,
    interact: async (page) => {
      await page.getByText('Removed', { exact: true }).click();
      await page.getByText('Leo Martin').waitFor();
    },
  },
  { name: 'rosters', path: 'rosters' },
  { name: 'rosters-add', path: 'rosters', interact: (page) => clickButton(page, 'Add class') },
  { name: 'roster', path: 'rosters', interact: openClass },
  { name: 'roster-staff', path: 'rosters', interact: (page) => openClass(page, 'Choose staff') },
  { name: 'roster-add-people', path: 'rosters', interact: (page) => openClass(page, 'Add people') },
  { name: 'import', path: 'rosters/import' },
  {
    name: 'import-preview',
    path: 'rosters/import',
    interact: (page) => uploadCsv(page, Buffer.from(CSV_WITH_PROBLEMS, 'latin1')),
  },
  {
    name: 'import-unmapped',
    path: 'rosters/import',
    interact: (page) => uploadCsv(page, 'Email,Cohort code,Locker\nzoe@example.com,12A,7'),
  },
  { name: 'import-unreadable', path: 'rosters/import', interact: (page) => uploadCsv(page, '\n') },
  { name: 'activity', path: 'activity', getEmail: getLoginWithActivity },
  { name: 'settings', path: 'settings' },
  {
    name: 'settings-retention',
    path: 'settings',
    interact: async (page) => {
      await clickButton(page, 'Change');
      await page.getByLabel('Months to keep locks').fill('6');
    },
  },
  {
    name: 'settings-delete',
    path: 'settings',
    interact: (page) => clickButton(page, 'Delete organisation'),
  },
];
