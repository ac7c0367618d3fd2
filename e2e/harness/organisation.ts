import {
  type BlockPublic,
  createBlocks,
  createOrganisation,
  getOrganisation,
  joinOrganisation,
  type OrganisationType,
} from '@hushblock/api-client';

import { createAccount, type TestAccount } from './accounts';
import type { Backend } from './backend';
import { TIMEZONE } from './time';

export interface TestMember extends TestAccount {
  memberId: string;
}

export interface TestOrganisation {
  name: string;
  inviteCode: string;
  administrator: TestMember;
  addBlock: (label: string) => Promise<BlockPublic>;
  addMember: (displayName: string) => Promise<TestMember>;
}

export async function createTestOrganisation(
  backend: Backend,
  name: string,
  type: OrganisationType,
): Promise<TestOrganisation> {
  const administrator = await createAccount(backend, 'Grace Whitfield');
  const { client } = administrator;
  const membership = await createOrganisation({ client, body: { name, type, timezone: TIMEZONE } });
  const { inviteCode } = (await getOrganisation({ client })).data;

  return {
    name,
    inviteCode,
    administrator: { ...administrator, memberId: membership.data.memberId },
    async addBlock(label) {
      const [block] = (await createBlocks({ client, body: { labels: [label] } })).data.items;
      if (!block) throw new Error(`createBlocks returned no block for label ${label}`);
      return block;
    },
    async addMember(displayName) {
      const account = await createAccount(backend, displayName);
      const { data } = await joinOrganisation({ client: account.client, body: { inviteCode } });
      return { ...account, memberId: data.memberId };
    },
  };
}
