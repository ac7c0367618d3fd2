import { refreshTokens, type TokenPair } from '@hushblock/api-client';
import type { Client } from '@hushblock/api-client/client';

import { isSignedIn } from '../../domain/account';
import { tokenPairSchema } from '../../schema/api-responses';
import type { Stores } from '../../store/create-stores';
import { selectRegistration } from '../../store/selectors';
import { getFailureReason, RequestError } from './request-error';

/** Spread into the options of a generated SDK function. */
export interface AuthorisedOptions {
  client: Client;
  headers: Record<string, string>;
}

type SendRequest<Response> = (options: AuthorisedOptions) => Promise<Response>;

export interface Api {
  /** For requests that need no token. */
  client: Client;
  /** Sends with the access token. After a 401, refreshes the tokens and sends once more. */
  sendAsAccount: <Response>(sendRequest: SendRequest<Response>) => Promise<Response>;
  /** Prefers the device token, which still works after the sign-in has expired. */
  sendAsDevice: <Response>(sendRequest: SendRequest<Response>) => Promise<Response>;
}

export function createAuthorisedOptions(client: Client, token: string): AuthorisedOptions {
  return { client, headers: { Authorization: `Bearer ${token}` } };
}

function isUnauthorised(error: unknown): boolean {
  return getFailureReason(error) === 'signInExpired';
}

export function createApi(client: Client, stores: Stores): Api {
  const { account, credentials } = stores;
  let refreshInProgress: Promise<void> | null = null;

  /** `accountId` stops a retry from sending one account's data with the next account's token. */
  function requireTokens(accountId: string | undefined): TokenPair {
    const { profile, isSignInExpired } = account.getState();
    const { tokens } = credentials.getState();
    if (tokens && !isSignInExpired && profile?.account.id === accountId) return tokens;
    throw new RequestError('signInExpired', 'The account that made the request is not signed in');
  }

  async function replaceTokens(staleTokens: TokenPair): Promise<void> {
    const isCurrent = (): boolean => credentials.getState().tokens === staleTokens;
    if (!isCurrent()) return;
    try {
      const body = { refreshToken: staleTokens.refreshToken };
      const tokens = tokenPairSchema.validateSync((await refreshTokens({ client, body })).data);
      await credentials.updateState((state) => (isCurrent() ? { ...state, tokens } : state));
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
      await account.updateState((state) =>
        isCurrent() && isSignedIn(state) ? { ...state, isSignInExpired: true } : state,
      );
    }
  }

  async function sendAsAccount<Response>(sendRequest: SendRequest<Response>): Promise<Response> {
    const accountId = account.getState().profile?.account.id;
    const tokens = requireTokens(accountId);
    try {
      return await sendRequest(createAuthorisedOptions(client, tokens.accessToken));
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
    }
    refreshInProgress ??= replaceTokens(tokens).finally(() => {
      refreshInProgress = null;
    });
    await refreshInProgress;
    return sendRequest(createAuthorisedOptions(client, requireTokens(accountId).accessToken));
  }

  async function sendAsDevice<Response>(sendRequest: SendRequest<Response>): Promise<Response> {
    const registration = selectRegistration(stores);
    if (!registration) return sendAsAccount(sendRequest);
    try {
      return await sendRequest(createAuthorisedOptions(client, registration.deviceToken));
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
      // With no registration, the retry registers the device again first.
      await credentials.updateState((state) =>
        state.registration === registration ? { ...state, registration: null } : state,
      );
      throw new RequestError('refused', 'The device token has been revoked');
    }
  }

  return { client, sendAsAccount, sendAsDevice };
}
