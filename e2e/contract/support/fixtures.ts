import type { LockSessionUpload } from '@hushblock/api-client';
import { test as base, expect } from '@playwright/test';
import { subMinutes } from 'date-fns';

import { getSharedBackend } from '../../harness/backend';
import { buildLockSessionUpload } from '../../harness/lock-sessions';
import type {
  ApiUnderTest,
  ContractBlock,
  ContractMember,
  ContractOrganisation,
} from './api-under-test';
import { connectToFakeApi } from './fake-api';
import { type ContractDevice, registerTestDevice } from './requests';
import { connectToServer } from './server-api';

export { expect };

export interface ContractOptions {
  apiImplementation: 'server' | 'fake';
}

interface Fixtures {
  api: ApiUnderTest;
  organisation: ContractOrganisation;
  member: ContractMember;
  device: ContractDevice;
  block: ContractBlock;
  /** A lock of `device` on `block` that started an hour ago. It has not been uploaded. */
  activeUpload: LockSessionUpload;
  /** The same lock, ended by a tap. */
  endedUpload: LockSessionUpload;
}

export const test = base.extend<ContractOptions & Fixtures>({
  apiImplementation: ['server', { option: true }],
  api: ({ apiImplementation }, provide) =>
    provide(
      apiImplementation === 'fake' ? connectToFakeApi() : connectToServer(getSharedBackend()),
    ),
  organisation: async ({ api }, provide) => provide(await api.createOrganisation()),
  member: async ({ organisation }, provide) => provide(await organisation.addMember()),
  device: async ({ api, member }, provide) => provide(await registerTestDevice(api, member)),
  block: async ({ organisation }, provide) => provide(await organisation.addBlock('Library')),
  activeUpload: ({ device, block }, provide) => {
    const startedAt = subMinutes(new Date(), 60).toISOString();
    return provide(buildLockSessionUpload({ deviceId: device.id, blockId: block.id, startedAt }));
  },
  endedUpload: ({ activeUpload }, provide) => {
    const endedAt = subMinutes(new Date(), 10).toISOString();
    return provide({ ...activeUpload, endedAt, endReason: 'tap', endMethod: 'nfc' });
  },
});
