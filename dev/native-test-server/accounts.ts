import { randomUUID } from 'node:crypto';

import { createBlocks, createOrganisation, registerDevice } from '@hushblock/api-client';
import { type Client, createClient } from '@hushblock/api-client/client';

import { signUp, type StackAddresses } from '../stack/api-sign-in';

interface PhoneRegistration {
  deviceId: string;
  deviceToken: string;
  blockId: string | undefined;
}

/** Creates an organisation, and returns a client that is signed in as its administrator. */
export async function createAdministrator(addresses: StackAddresses): Promise<Client> {
  const account = { email: 'admin@example.com', displayName: 'Admin', password: randomUUID() };
  const { accessToken } = await signUp(addresses, account);
  const client = createClient({
    baseURL: addresses.serverUrl,
    auth: accessToken,
    throwOnError: true,
  });
  await createOrganisation({ client, body: { name: 'School', type: 'school', timezone: 'UTC' } });
  return client;
}

export async function registerPhone(client: Client): Promise<PhoneRegistration> {
  const device = { id: randomUUID(), hasNfc: true, platformVersion: 'JVM' };
  const { deviceToken } = (await registerDevice({ client, body: device })).data;
  const { items } = (await createBlocks({ client, body: { labels: [device.id] } })).data;
  return { deviceId: device.id, deviceToken, blockId: items[0]?.id };
}
