import type { ScheduleInput, TokenRequest } from '@hushblock/api-client';
import type { Client } from '@hushblock/api-client/client';

export const ORGANISATION_NAME = 'Hillcrest School';

export interface ContractMember {
  client: Client;
  memberId: string;
}

export interface ContractBlock {
  id: string;
  payload: string;
}

/** What an administrator does in the panel, whose routes the fake API does not have. */
export interface ContractOrganisation {
  inviteCode: string;
  administrator: ContractMember;
  addMember: () => Promise<ContractMember>;
  removeMember: (memberId: string) => Promise<unknown>;
  addBlock: (label: string) => Promise<ContractBlock>;
  addSchedule: (blockId: string, schedule: ScheduleInput) => Promise<unknown>;
  retireBlock: (blockId: string) => Promise<unknown>;
  releaseLockSession: (lockSessionId: string) => Promise<unknown>;
}

export interface ApiUnderTest {
  createClient: (bearerToken?: string) => Client;
  /** Signs a new account in on the hosted page. */
  createAuthorizationGrant: () => Promise<TokenRequest>;
  createOrganisation: () => Promise<ContractOrganisation>;
}
