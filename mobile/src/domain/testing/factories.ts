import type { ScheduleInterval } from '@hushblock/api-client';

import { type AccountState, SIGNED_OUT_ACCOUNT } from '../account';
import type { BlockCheck } from '../block';
import type { HistoryEntry } from '../history';
import { calculateDeadlines, createLockSession } from '../lock-session';
import type { Profile } from '../profile';

export function buildSchedule(overrides: Partial<ScheduleInterval> = {}): ScheduleInterval {
  return {
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startTime: '09:00',
    endTime: '10:00',
    timezone: 'UTC',
    ...overrides,
  };
}

export function buildBlockCheck(overrides: Partial<BlockCheck> = {}): BlockCheck {
  return {
    blockId: 'library',
    hmac8: 'aaaa1111',
    label: 'Library',
    defaultLockMinutes: null,
    schedules: [],
    ...overrides,
  };
}

export function buildActiveLockSession(block: BlockCheck = buildBlockCheck()) {
  const request = {
    lockSessionId: 'lock-session',
    deviceId: 'device',
    blockId: block.blockId,
    blockLabel: block.label,
    startMethod: 'nfc' as const,
    startedAtMs: 0,
    ...calculateDeadlines(block, 0),
  };
  return createLockSession(request, 'member', block.hmac8);
}

/** `startedAt` and `endedAt` have no offset, so they are in the phone's timezone. */
export function buildHistoryEntry(startedAt: string, endedAt: string): HistoryEntry {
  return {
    id: startedAt,
    blockLabel: 'Library',
    startMethod: 'nfc',
    startedAtMs: Date.parse(startedAt),
    endedAtMs: Date.parse(endedAt),
    endReason: 'tap',
    endMethod: 'nfc',
    interrupted: false,
    clockChanged: false,
    syncState: 'synced',
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    account: { id: 'account', email: 'maya@example.com', displayName: 'Maya Okafor' },
    membership: {
      memberId: 'member',
      role: 'member',
      exemptPackageLimit: 0,
      organisation: {
        id: 'organisation',
        name: 'Riverside School',
        type: 'school',
        timezone: 'UTC',
        retentionMonths: 13,
      },
    },
    removedMembership: null,
    deletionRequestedAt: null,
    canCreateOrganisation: false,
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<AccountState> = {}): AccountState {
  const profile = buildProfile();
  return { ...SIGNED_OUT_ACCOUNT, profile, hasCompletedPermissions: true, ...overrides };
}
