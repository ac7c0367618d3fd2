import {
  exchangeAuthorizationCode,
  getHealth,
  signOut as revokeTokens,
  type TokenPair,
} from '@hushblock/api-client';

import { getSignedOutAccount } from '../domain/account';
import { getUploadingMemberId, type Profile } from '../domain/profile';
import { tokenPairSchema } from '../schema/api-responses';
import { requestDeletion, runPendingErasure } from './account-deletion';
import { createAuthorisedOptions } from './api/create-api';
import { RequestError } from './api/request-error';
import type { HistoryService } from './history-service';
import type { LockService } from './lock/lock-service';
import { runInBackground } from './run-in-background';
import type { ServiceContext } from './service-context';
import { fetchProfile } from './sync/refresh-profile';

export type SignInResult = 'signedIn' | 'cancelled' | 'wrongAccount';

export interface AuthService {
  signIn: () => Promise<SignInResult>;
  /** Works offline. Queued lock sessions stay for the member's next sign-in. */
  signOut: () => Promise<'signedOut' | 'locked'>;
  requestDeletion: () => Promise<void>;
  /** Erases the phone's copy of an account that asked for deletion, once its sign-in has ended. */
  completeDeletion: () => Promise<void>;
}

export function createAuthService(
  context: ServiceContext,
  lock: LockService,
  history: HistoryService,
): AuthService {
  const { adapters, config, stores } = context;
  const { client } = context.api;
  const { account, credentials } = stores;

  function isStoredAccount(profile: Profile): boolean {
    return account.getState().profile?.account.id === profile.account.id;
  }

  /** Switching accounts during a lock would end it, as a lost membership does. */
  function canUseAccount(profile: Profile): boolean {
    const { activeLockSession } = stores.lock.getState();
    if (!activeLockSession || isStoredAccount(profile)) return true;
    return activeLockSession.memberId === getUploadingMemberId(profile);
  }

  async function revokeSignIn({ refreshToken }: TokenPair): Promise<void> {
    const { deviceId } = stores.installation.getState();
    try {
      await revokeTokens({ client, body: { refreshToken, deviceId } });
    } catch (error) {
      // The phone held the only copy of the tokens, so unrevoked ones cannot be used either.
      if (!(error instanceof RequestError)) throw error;
    }
  }

  async function signIn(): Promise<SignInResult> {
    await completeDeletion();
    // Without this check, an unreachable server shows as the browser's error page.
    await getHealth({ client });
    const signInUrl = `${config.serverUrl}/auth/sign-in`;
    const grant = await adapters.signInBrowser.requestAuthorization(signInUrl);
    if (!grant) return 'cancelled';

    const { data } = await exchangeAuthorizationCode({ client, body: grant });
    const tokens = tokenPairSchema.validateSync(data);
    const profile = await fetchProfile(createAuthorisedOptions(client, tokens.accessToken));
    if (!canUseAccount(profile)) {
      runInBackground(revokeSignIn(tokens));
      return 'wrongAccount';
    }

    if (account.getState().profile && !isStoredAccount(profile)) await signOut();
    await credentials.updateState((state) => ({ ...state, tokens }));
    await account.updateState((state) => ({ ...state, profile, isSignInExpired: false }));
    return 'signedIn';
  }

  function signOut(): Promise<'signedOut' | 'locked'> {
    return lock.runWhileUnlocked<'signedOut'>(async () => {
      const { tokens } = credentials.getState();
      await stores.lock.updateState((state) => ({ ...state, endNotice: null }));
      await adapters.lockModule.setExemptPackages([]);
      // If the process dies after this write, the next launch sees an expired sign-in.
      await credentials.updateState(credentials.getInitialState);
      if (tokens) runInBackground(revokeSignIn(tokens));
      await account.updateState(getSignedOutAccount);
      await runPendingErasure(context, history);
      return 'signedOut';
    });
  }

  async function completeDeletion(): Promise<void> {
    const { profile, isSignInExpired } = account.getState();
    // Processing the request deletes the account's tokens, which the phone sees as an expiry.
    if (isSignInExpired && profile?.deletionRequestedAt) await signOut();
    await runPendingErasure(context, history);
  }

  return { signIn, signOut, requestDeletion: () => requestDeletion(context), completeDeletion };
}
