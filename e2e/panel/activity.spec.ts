import { releaseLockSession, removeMember, retireBlock } from '@hushblock/api-client';

import { uploadLockSession } from '../harness/lock-sessions';
import { expect, test } from './support/fixtures';

test('the activity log says who did what, newest first', async ({
  adminPage: page,
  organisation,
  block,
  member,
}) => {
  const { client } = organisation.administrator;
  const lockSession = await uploadLockSession(member, block);
  await releaseLockSession({ client, path: { lock_session_id: lockSession.id } });
  await removeMember({ client, path: { member_id: member.memberId } });
  await retireBlock({ client, path: { block_id: block.id } });

  await page.getByRole('link', { name: 'Activity log' }).click();

  await expect(page.locator('[data-label=What]')).toHaveText([
    'Retired the block Science Lab',
    'Removed Maya Okafor',
    'Released Maya Okafor',
  ]);
  await expect(
    page.getByRole('cell', { name: organisation.administrator.displayName }),
  ).toHaveCount(3);
});
