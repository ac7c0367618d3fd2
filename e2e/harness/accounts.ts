import { randomBytes } from 'node:crypto';

import type { Client } from '@hushblock/api-client/client';

import testLogins from '../../dev/seed/test-logins.json' with { type: 'json' };
import { signUp } from '../../dev/stack/api-sign-in';
import { createApiClient } from './api-client';
import type { Backend } from './backend';

/** The password of the seed's logins and of every account that `createAccount` creates. */
export const TEST_PASSWORD = testLogins.password;

export interface TestAccount {
  email: string;
  displayName: string;
  /** Authenticates the generated SDK's functions as this account. */
  client: Client;
}

export function createEmailAddress(displayName = 'test'): string {
  const localPart = displayName.toLowerCase().replace(/[^a-z].*/, '');
  return `${localPart}${randomBytes(4).toString('hex')}@example.com`;
}

export async function createAccount(backend: Backend, displayName: string): Promise<TestAccount> {
  const email = createEmailAddress(displayName);
  const { accessToken } = await signUp(backend, { email, displayName, password: TEST_PASSWORD });
  return { email, displayName, client: createApiClient(backend.serverUrl, accessToken) };
}
