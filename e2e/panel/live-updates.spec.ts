import type { Page } from '@playwright/test';

import { uploadLockSession } from '../harness/lock-sessions';
import { expect, test } from './support/fixtures';
import { getRow } from './support/locators';
import { insertLockedMembers } from './support/records';

const STREAM_PATH = '/admin/live-locks/stream';
const BURST_UPLOAD_COUNT = 100;

function getConnectionStatus(page: Page) {
  return page.getByRole('status', { name: 'Connection' });
}

test.beforeEach(async ({ adminPage: page }) => {
  await page.goto('/panel/live-locks');
  await expect(getConnectionStatus(page)).toHaveText('Live');
  await expect(page.getByRole('heading', { name: 'No phones are locked' })).toBeVisible();
});

test('a new lock appears without a reload', async ({ adminPage: page, block, member }) => {
  await uploadLockSession(member, block);

  await expect(getRow(page, member.displayName)).toContainText('Locked');
});

test('a lock started while the browser was offline appears on reconnecting', async ({
  adminPage: page,
  block,
  member,
}) => {
  await page.context().setOffline(true);
  await expect(getConnectionStatus(page)).toHaveText('Reconnecting');
  await uploadLockSession(member, block);

  await page.context().setOffline(false);

  await expect(getRow(page, member.displayName)).toBeVisible();
  await expect(getConnectionStatus(page)).toHaveText('Live');
});

test("the stream recovers after a proxy's 502", async ({ adminPage: page, block, member }) => {
  await page.route(STREAM_PATH, (route) => route.fulfill({ status: 502 }));
  await page.reload();
  await expect(getConnectionStatus(page)).toHaveText('Reconnecting');
  await expect(page.getByRole('heading', { name: 'No phones are locked' })).toBeVisible();
  await uploadLockSession(member, block);

  await page.unroute(STREAM_PATH);

  await expect(getRow(page, member.displayName)).toBeVisible();
  await expect(getConnectionStatus(page)).toHaveText('Live');
});

test('a burst of uploads causes about one refetch a second', async ({
  adminPage: page,
  block,
  member,
}) => {
  let refetchCount = 0;
  page.on('request', (request) => {
    if (request.url().includes('/admin/live-locks?')) refetchCount += 1;
  });
  const startTimeMs = performance.now();

  for (let index = 0; index < BURST_UPLOAD_COUNT; index += 1) {
    const now = new Date().toISOString();
    await uploadLockSession(member, block, { startedAt: now, endedAt: now, endReason: 'tap' });
  }
  await uploadLockSession(member, block);
  await expect(getRow(page, member.displayName)).toBeVisible();

  const elapsedSeconds = (performance.now() - startTimeMs) / 1000;
  expect(refetchCount).toBeLessThanOrEqual(Math.ceil(elapsedSeconds) + 1);
});

test('2,000 locks are counted in full and rendered 50 at a time', async ({
  adminPage: page,
  backend,
  block,
}) => {
  await insertLockedMembers(backend, block.id, 2000);

  await page.reload();

  await expect(page.getByRole('button', { name: 'Release all 2,000' })).toBeVisible();
  await expect(page.locator('tbody tr')).toHaveCount(50);
});
