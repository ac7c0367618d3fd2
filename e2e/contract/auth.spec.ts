import {
  exchangeAuthorizationCode,
  getHealth,
  getProfile,
  joinOrganisation,
  refreshTokens,
  signOut,
} from '@hushblock/api-client';

import type { ApiUnderTest } from './support/api-under-test';
import { expect, test } from './support/fixtures';
import {
  fetchPendingReleases,
  getOutcome,
  registerTestDevice,
  signInNewAccount,
} from './support/requests';

async function exchangeRefreshToken(api: ApiUnderTest, refreshToken: string) {
  return (await refreshTokens({ client: api.createClient(), body: { refreshToken } })).data;
}

test('reports its health without a token', async ({ api }) => {
  const { data } = await getHealth({ client: api.createClient() });

  expect(data).toEqual({ status: 'ok' });
});

test('answers an unknown token with 401', async ({ api }) => {
  const request = getProfile({ client: api.createClient('unknown') });

  expect(await getOutcome(request)).toBe('401 invalid_token');
});

test('accepts an authorization code only once', async ({ api }) => {
  const options = { client: api.createClient(), body: await api.createAuthorizationGrant() };
  await exchangeAuthorizationCode(options);

  expect(await getOutcome(exchangeAuthorizationCode(options))).toBe('401 invalid_token');
});

test('issues a working access token on refresh', async ({ api }) => {
  const { refreshToken } = await signInNewAccount(api);

  const { accessToken } = await exchangeRefreshToken(api, refreshToken);

  expect(await getOutcome(getProfile({ client: api.createClient(accessToken) }))).toBe('success');
});

test('accepts a refresh token again while its successor is unused', async ({ api }) => {
  const { refreshToken } = await signInNewAccount(api);

  await exchangeRefreshToken(api, refreshToken);

  expect(await getOutcome(exchangeRefreshToken(api, refreshToken))).toBe('success');
});

test('refuses a refresh token once its successor has been used', async ({ api }) => {
  const { refreshToken } = await signInNewAccount(api);
  const successor = await exchangeRefreshToken(api, refreshToken);

  await exchangeRefreshToken(api, successor.refreshToken);

  expect(await getOutcome(exchangeRefreshToken(api, refreshToken))).toBe('401 invalid_token');
});

test('revokes the refresh token and the device token on sign-out', async ({
  api,
  organisation,
}) => {
  const { client, refreshToken } = await signInNewAccount(api);
  await joinOrganisation({ client, body: { inviteCode: organisation.inviteCode } });
  const device = await registerTestDevice(api, { client });

  await signOut({ client, body: { refreshToken, deviceId: device.id } });

  expect(await getOutcome(exchangeRefreshToken(api, refreshToken))).toBe('401 invalid_token');
  expect(await getOutcome(fetchPendingReleases(device))).toBe('401 invalid_token');
});

test('revokes a device token when the device registers again', async ({ api, member, device }) => {
  await registerTestDevice(api, member, device.id);

  expect(await getOutcome(fetchPendingReleases(device))).toBe('401 invalid_token');
});

test('does not let a device token read the profile', async ({ device }) => {
  expect(await getOutcome(getProfile({ client: device.client }))).toBe('401 invalid_token');
});
