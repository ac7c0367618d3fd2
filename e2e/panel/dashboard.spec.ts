import { readFile } from 'node:fs/promises';

import { updateOrganisation } from '@hushblock/api-client';
import type { Page } from '@playwright/test';

import { uploadLockSession } from '../harness/lock-sessions';
import { getYesterdayAt } from '../harness/time';
import { clickDialogButton, confirmDialog, selectMenuItem } from './support/actions';
import { expect, test } from './support/fixtures';
import { getRow } from './support/locators';

function buildEndedLock(startTime: string, endTime: string) {
  return {
    startedAt: getYesterdayAt(startTime).toISOString(),
    endedAt: getYesterdayAt(endTime).toISOString(),
    endReason: 'tap',
    endMethod: 'nfc',
  } as const;
}

async function downloadExport(page: Page, exportName: string) {
  const download = page.waitForEvent('download');
  await selectMenuItem(page, 'Export CSV', exportName);
  return readFile(await (await download).path(), 'utf8');
}

async function fillDateRange(page: Page, startDate: string, endDate: string) {
  await selectMenuItem(page, 'Last 14 days', 'Choose dates');
  await page.getByLabel('Start date').fill(startDate);
  await page.getByLabel('End date').fill(endDate);
}

test.beforeEach(async ({ adminPage, organisation, block, member }) => {
  await uploadLockSession(member, block, buildEndedLock('09:00', '09:30'));
  await uploadLockSession(member, block, buildEndedLock('11:00', '12:00'));
  const otherMember = await organisation.addMember('Zoë Müller');
  await uploadLockSession(otherMember, block, {
    ...buildEndedLock('13:05', '13:50'),
    interrupted: true,
  });
  await adminPage.goto('/panel/dashboard');
});

test('the figures add up the uploaded locks', async ({ adminPage: page }) => {
  const expectedFigures = {
    'Phones locked': '2',
    'Total lock time': '2 h 15 min',
    'Average lock': '45 min',
  };

  for (const [name, figure] of Object.entries(expectedFigures)) {
    await expect(
      page.getByRole('group', { name }).getByText(figure, { exact: true }),
    ).toBeVisible();
  }
  await expect(page.getByRole('region', { name: 'per day' })).toContainText('2 phones');
  await expect(page.getByRole('region', { name: 'By block' })).toContainText('2 phones');
});

test("a lock's times are in the organisation's timezone, not the browser's", async ({
  adminPage: page,
  organisation,
}) => {
  await updateOrganisation({
    client: organisation.administrator.client,
    body: { timezone: 'Europe/Paris' },
  });
  await page.reload();

  await page.getByRole('link', { name: 'See all locks' }).click();

  await expect(page.getByText('Times are in Europe/Paris')).toBeVisible();
  await expect(getRow(page, 'Zoë Müller').getByRole('cell')).toContainText([
    '14:05',
    '14:50',
    '45 min',
    'Interrupted',
  ]);
});

test('a preset range leaves out earlier locks', async ({ adminPage: page }) => {
  await selectMenuItem(page, 'Last 14 days', 'Today');

  await expect(page.getByRole('heading', { name: 'No locks on these days' })).toBeVisible();
});

test('a chosen range survives a reload', async ({ adminPage: page }) => {
  await fillDateRange(page, '2020-03-01', '2020-03-31');
  await confirmDialog(page, 'Show locks');

  await page.reload();

  await expect(page.getByRole('button', { name: '31 Mar 2020' })).toBeVisible();
});

test('a reversed range is refused at the end date', async ({ adminPage: page }) => {
  await fillDateRange(page, '2020-03-31', '2020-03-01');
  await clickDialogButton(page, 'Show locks');

  await expect(page.getByLabel('End date')).toHaveAccessibleDescription(/after the start date/);
});

test("the arrow keys select a day's bar in the chart", async ({ adminPage: page }) => {
  await page.getByRole('application', { name: 'Locked phones per day' }).press('ArrowRight');

  await expect(page.getByRole('region', { name: 'per day' })).toContainText('0 phones');
});

test('the export of locks has a row for each lock', async ({ adminPage: page }) => {
  const csv = await downloadExport(page, 'Every lock');

  expect(csv.match(/Maya Okafor|Zoë Müller/g)).toEqual([
    'Maya Okafor',
    'Maya Okafor',
    'Zoë Müller',
  ]);
});

test("the export of totals sums each member's locks", async ({ adminPage: page, member }) => {
  const csv = await downloadExport(page, 'Totals per member');

  expect(csv).toContain(`Maya Okafor,${member.email},2,90`);
});
