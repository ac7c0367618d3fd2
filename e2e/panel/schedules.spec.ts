import { createSchedule } from '@hushblock/api-client';
import type { Page } from '@playwright/test';

import {
  clickButton,
  clickDialogButton,
  confirmDialog,
  selectAction,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

function getSlots(page: Page, weekday: string) {
  return page.getByRole('group', { name: weekday }).getByRole('button');
}

async function fillTimes(page: Page, startTime: string, endTime: string) {
  await page.getByLabel('Start').fill(startTime);
  await page.getByLabel('End').fill(endTime);
}

test.beforeEach(async ({ adminPage, organisation, block }) => {
  await createSchedule({
    client: organisation.administrator.client,
    path: { block_id: block.id },
    body: { weekdays: [1], startTime: '09:00', endTime: '10:00' },
  });
  await organisation.addBlock('Workshop');
  await adminPage.goto('/panel/schedules');
});

test('a new schedule appears on the chosen days', async ({ adminPage: page }) => {
  await clickButton(page, 'Add schedule');
  await page.getByRole('checkbox', { name: 'Friday' }).uncheck();
  await page.getByRole('checkbox', { name: 'Sunday' }).check();
  await fillTimes(page, '13:00', '14:30');
  await expect(page.getByLabel('Duration')).toHaveText('1 h 30 min');
  await confirmDialog(page, 'Save');

  await expect(getSlots(page, 'Sunday')).toHaveText(['13:00 to 14:30']);
  await expect(getSlots(page, 'Friday')).toHaveCount(0);
});

const REFUSALS = [
  { startTime: '12:00', endTime: '11:00', field: 'End', expected: 'must be after the start' },
  { startTime: '10:00', endTime: '22:01', field: 'End', expected: 'at most 12 hours' },
  { startTime: '09:30', endTime: '11:00', field: 'Start', expected: 'overlaps the schedule' },
];

for (const { startTime, endTime, field, expected } of REFUSALS) {
  test(`${startTime} to ${endTime} is refused at ${field}: ${expected}`, async ({
    adminPage: page,
  }) => {
    await clickButton(page, 'Add schedule');
    await fillTimes(page, startTime, endTime);
    await clickDialogButton(page, 'Save');

    await expect(page.getByLabel(field)).toHaveAccessibleDescription(new RegExp(expected));
  });
}

test('a schedule is edited from the week view', async ({ adminPage: page }) => {
  await getSlots(page, 'Monday').click();
  await page.getByLabel('End').fill('10:45');
  await confirmDialog(page, 'Save');

  await expect(getSlots(page, 'Monday')).toHaveText(['9:00 to 10:45']);
});

test('a schedule is deleted after a confirmation', async ({ adminPage: page }) => {
  await selectAction(page, 'Mon, 9:00 to 10:00', 'Delete');
  await confirmDialog(page, 'Delete schedule');

  await expect(page.getByRole('heading', { name: 'No schedules yet' })).toBeVisible();
});

test('schedules are copied to another block', async ({ adminPage: page }) => {
  await clickButton(page, 'Copy to blocks');
  await page.getByRole('checkbox', { name: 'Workshop' }).check();
  await confirmDialog(page, 'Copy schedules');
  await selectOption(page, 'Block', 'Workshop');

  await expect(page.getByRole('region', { name: 'Workshop' })).toContainText('9:00 to 10:00');
});
