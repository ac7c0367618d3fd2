import type {
  DeviceCredentials,
  DeviceRegistration,
  RefreshRequest,
  SignOutRequest,
  TokenPair,
  TokenRequest,
} from '@hushblock/api-client';

import { requireMember } from './authentication';
import { FakeApiError, type FakeRequest, type FakeResponse, type RouteHandler } from './http';
import type { FakeApiState, FakeAuthSession } from './state';

function findAuthSession(state: FakeApiState, refreshToken: string): FakeAuthSession | undefined {
  return state.authSessions.find(({ refreshTokens }) => refreshTokens.includes(refreshToken));
}

function issueTokens(state: FakeApiState, authSession: FakeAuthSession): FakeResponse<TokenPair> {
  const id = state.createId();
  const body = { accessToken: `access-${id}`, refreshToken: `refresh-${id}` };
  authSession.accessTokens.push(body.accessToken);
  authSession.refreshTokens.push(body.refreshToken);
  return { status: 200, body };
}

export const AUTH_ROUTES: Record<string, RouteHandler> = {
  'POST /auth/token': (state, { body }: FakeRequest<TokenRequest>) => {
    const account = state.accountsByAuthorizationCode.get(body.code);
    if (!account) throw new FakeApiError(401, 'invalid_token');
    state.accountsByAuthorizationCode.delete(body.code);
    const authSession = { account, accessTokens: [], refreshTokens: [] };
    state.authSessions.push(authSession);
    return issueTokens(state, authSession);
  },

  'POST /auth/refresh': (state, { body }: FakeRequest<RefreshRequest>) => {
    const authSession = findAuthSession(state, body.refreshToken);
    if (!authSession) throw new FakeApiError(401, 'invalid_token');
    authSession.refreshTokens = [body.refreshToken];
    return issueTokens(state, authSession);
  },

  'POST /auth/sign-out': (state, { body }: FakeRequest<SignOutRequest>) => {
    const authSession = findAuthSession(state, body.refreshToken);
    state.authSessions = state.authSessions.filter((other) => other !== authSession);
    for (const device of state.devices) {
      if (device.id === body.deviceId && device.member.account === authSession?.account) {
        device.token = null;
      }
    }
    return { status: 204 };
  },

  'POST /devices': (
    state,
    request: FakeRequest<DeviceRegistration>,
  ): FakeResponse<DeviceCredentials> => {
    const member = requireMember(state, request);
    const { id } = request.body;
    const token = `device-${state.createId()}`;
    state.devices = state.devices.filter((device) => device.id !== id || device.member !== member);
    state.devices.push({ id, member, token });
    return { status: 200, body: { deviceToken: token } };
  },
};
