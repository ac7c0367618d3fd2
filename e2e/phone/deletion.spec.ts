import { listEmails } from '../../dev/stack/inbox-client';
import { listLockSessionRows } from '../harness/lock-sessions';
import { expect, test } from '../harness/member-fixtures';

/** The server's job runs once in each clock minute, so two runs can be two minutes apart. */
const DELETION_TIMEOUT_MS = 150_000;

test("a deletion request removes the member's data from the server and the phone", async ({
  phone,
  backend,
  member,
  block,
}) => {
  test.slow();
  await phone.setUpMember(member);
  await phone.lockWithBlock(block);
  await phone.unlockWithBlock(block);
  await expect.poll(() => listLockSessionRows(backend, member)).toHaveLength(1);
  expect(await phone.dumpStorage()).toContain(block.label);

  await phone.openTab('Settings');
  await phone.getButton('Request data deletion').click();
  await phone.getButton('Delete my data').click();
  await expect(phone.app.getByRole('heading', { name: 'Deletion requested' })).toBeVisible();
  await phone.openApp('launcher');
  await expect
    .poll(() => listEmails(backend.devToolsUrl, member.email), { timeout: DELETION_TIMEOUT_MS })
    .toContainEqual(expect.objectContaining({ subject: expect.stringContaining('deleted') }));
  await phone.openApp('hushblock');

  await expect(phone.getButton('Sign in')).toBeVisible();
  expect(await listLockSessionRows(backend, member)).toEqual([]);
  await expect
    .poll(() => phone.dumpStorage())
    .not.toMatch(new RegExp(`${block.label}|${member.displayName}`));
});
