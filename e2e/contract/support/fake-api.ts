import { exchangeAuthorizationCode, type MemberRole } from '@hushblock/api-client';

import {
  createFakeApi,
  type FakeApi,
  type FakeBlock,
  type FakeMember,
} from '../../../dev/fake-api';
import { createEmailAddress } from '../../harness/accounts';
import { createApiClient } from '../../harness/api-client';
import { type ApiUnderTest, type ContractOrganisation, ORGANISATION_NAME } from './api-under-test';

function createClient(api: FakeApi, bearerToken?: string) {
  return createApiClient('https://api.example.com', bearerToken, api.httpTransport);
}

function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`The organisation has no record with id ${id}`);
  return item;
}

async function createOrganisation(api: FakeApi, inviteCode: string): Promise<ContractOrganisation> {
  const organisation = api.addOrganisation(ORGANISATION_NAME, inviteCode);
  const members: FakeMember[] = [];
  const blocks: FakeBlock[] = [];

  async function addMember(role: MemberRole) {
    const account = api.addAccount('Maya Okafor', createEmailAddress());
    const member = api.addMember(organisation, account, { role });
    members.push(member);
    const body = api.createAuthorizationGrant(account);
    const { data } = await exchangeAuthorizationCode({ client: createClient(api), body });
    return { memberId: member.id, client: createClient(api, data.accessToken) };
  }

  return {
    inviteCode,
    administrator: await addMember('admin'),
    addMember: () => addMember('member'),
    removeMember: async (memberId) => api.removeMember(findById(members, memberId)),
    async addBlock(label) {
      const block = api.addBlock(organisation, label);
      blocks.push(block);
      return block;
    },
    async addSchedule(blockId, schedule) {
      findById(blocks, blockId).schedules.push({ ...schedule, timezone: organisation.timezone });
    },
    async retireBlock(blockId) {
      findById(blocks, blockId).isRetired = true;
    },
    releaseLockSession: async (id) => api.releaseLockSession(id),
  };
}

export function connectToFakeApi(): ApiUnderTest {
  const api = createFakeApi();
  let organisationCount = 0;
  return {
    createClient: (bearerToken) => createClient(api, bearerToken),
    createAuthorizationGrant: async () =>
      api.createAuthorizationGrant(api.addAccount('Noah Silva', createEmailAddress())),
    createOrganisation() {
      organisationCount += 1;
      return createOrganisation(api, `K7MQ4XP${organisationCount + 1}`);
    },
  };
}
