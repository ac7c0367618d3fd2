import {
  createSchedule,
  releaseLockSession,
  removeMember,
  retireBlock,
} from '@hushblock/api-client';

import { requestAuthorizationGrant } from '../../../dev/stack/api-sign-in';
import { createEmailAddress, TEST_PASSWORD } from '../../harness/accounts';
import { createApiClient } from '../../harness/api-client';
import type { Backend } from '../../harness/backend';
import { createTestOrganisation } from '../../harness/organisation';
import { type ApiUnderTest, type ContractOrganisation, ORGANISATION_NAME } from './api-under-test';

async function createOrganisation(backend: Backend): Promise<ContractOrganisation> {
  const organisation = await createTestOrganisation(backend, ORGANISATION_NAME, 'school');
  const { client } = organisation.administrator;
  return {
    ...organisation,
    addMember: () => organisation.addMember('Maya Okafor'),
    removeMember: (memberId) => removeMember({ client, path: { member_id: memberId } }),
    addSchedule: (blockId, body) => createSchedule({ client, path: { block_id: blockId }, body }),
    retireBlock: (blockId) => retireBlock({ client, path: { block_id: blockId } }),
    releaseLockSession: (id) => releaseLockSession({ client, path: { lock_session_id: id } }),
  };
}

export function connectToServer(backend: Backend): ApiUnderTest {
  return {
    createClient: (bearerToken) => createApiClient(backend.serverUrl, bearerToken),
    createAuthorizationGrant: () =>
      requestAuthorizationGrant(backend, {
        email: createEmailAddress(),
        displayName: 'Noah Silva',
        password: TEST_PASSWORD,
      }),
    createOrganisation: () => createOrganisation(backend),
  };
}
