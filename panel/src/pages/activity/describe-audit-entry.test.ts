import { expect, it } from 'vitest';

import { describeAuditEntry } from './describe-audit-entry';

it.each([
  ['lock_released', {}, 'Released Leo Martin'],
  ['all_locks_released', { lockCount: 1 }, 'Released all locks (1 phone)'],
  [
    'all_locks_released',
    { lockCount: 22, rosterName: '9B', blockLabel: 'Library' },
    'Released all locks in 9B on Library (22 phones)',
  ],
  [
    'role_changed',
    { previousRole: 'member', role: 'admin' },
    'Changed the role of Leo Martin from Member to Administrator',
  ],
  [
    'exempt_package_limit_changed',
    { previousLimit: 0, limit: 2 },
    'Changed the essential app limit of Leo Martin from 0 to 2',
  ],
  [
    'sessions_exported',
    { startDate: '2027-01-14', endDate: '2027-01-14' },
    'Exported every lock for 14 Jan 2027',
  ],
] as const)('describes %s with %j', (action, details, expected) => {
  expect(describeAuditEntry({ action, targetName: 'Leo Martin', details })).toBe(expected);
});
