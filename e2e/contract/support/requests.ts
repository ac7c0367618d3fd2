import { randomUUID } from 'node:crypto';

import {
  exchangeAuthorizationCode,
  listOwnLockSessions,
  listPendingReleases,
  type LockSessionUpload,
  registerDevice,
  syncLockSessions,
} from '@hushblock/api-client';
import type { Client } from '@hushblock/api-client/client';
import { isAxiosError } from 'axios';

import type { ApiUnderTest } from './api-under-test';

interface Caller {
  client: Client;
}

/** `client` sends the device token. */
export interface ContractDevice extends Caller {
  id: string;
}

/** Returns "<status> <code>" for a refused request, and "success" otherwise. */
export async function getOutcome(request: Promise<unknown>): Promise<string> {
  try {
    await request;
    return 'success';
  } catch (error) {
    if (!isAxiosError<{ code: string }>(error) || !error.response) throw error;
    return `${error.response.status} ${error.response.data.code}`;
  }
}

export async function signInNewAccount(api: ApiUnderTest) {
  const body = await api.createAuthorizationGrant();
  const { data } = await exchangeAuthorizationCode({ client: api.createClient(), body });
  return { client: api.createClient(data.accessToken), refreshToken: data.refreshToken };
}

export async function registerTestDevice(
  api: ApiUnderTest,
  { client }: Caller,
  id: string = randomUUID(),
): Promise<ContractDevice> {
  const body = { id, hasNfc: true, platformVersion: 'Android 16' };
  const { data } = await registerDevice({ client, body });
  return { id, client: api.createClient(data.deviceToken) };
}

export async function uploadSessions({ client }: Caller, sessions: LockSessionUpload[]) {
  return (await syncLockSessions({ client, body: { sessions } })).data;
}

export async function fetchHistory({ client }: Caller) {
  return (await listOwnLockSessions({ client })).data.items;
}

export async function fetchPendingReleases({ client }: Caller) {
  return (await listPendingReleases({ client })).data.releases;
}
