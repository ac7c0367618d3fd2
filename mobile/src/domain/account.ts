import { getUploadingMemberId, type Profile } from './profile';

export interface AccountState {
  /** Null while signed out. It outlives an expired sign-in, so that a lock stays on screen. */
  profile: Profile | null;
  isSignInExpired: boolean;
  hasCompletedPermissions: boolean;
  /** Never uploaded. */
  essentialPackageNames: string[];
  /** Set by a sign-out that follows a deletion request, until the phone's copy is erased. */
  pendingErasure: { memberId: string | null } | null;
}

export const SIGNED_OUT_ACCOUNT: AccountState = {
  profile: null,
  isSignInExpired: false,
  hasCompletedPermissions: false,
  essentialPackageNames: [],
  pendingErasure: null,
};

export function getMemberId({ profile }: AccountState): string | null {
  return profile?.membership?.memberId ?? null;
}

export function isSignedIn({ profile, isSignInExpired }: AccountState): boolean {
  return profile !== null && !isSignInExpired;
}

export function getSignedOutAccount({ profile, pendingErasure }: AccountState): AccountState {
  if (!profile?.deletionRequestedAt) return { ...SIGNED_OUT_ACCOUNT, pendingErasure };
  return { ...SIGNED_OUT_ACCOUNT, pendingErasure: { memberId: getUploadingMemberId(profile) } };
}

/** Changes nothing if `accountId` has signed out since the request that produced `changes`. */
export function updateProfile(
  account: AccountState,
  accountId: string | undefined,
  changes: Partial<Profile>,
): AccountState {
  if (!account.profile || account.profile.account.id !== accountId) return account;
  return { ...account, profile: { ...account.profile, ...changes } };
}
