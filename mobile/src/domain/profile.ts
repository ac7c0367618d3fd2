import type { Membership, Profile } from '@hushblock/api-client';

export type { Membership, Profile };

/** The member whose lock sessions this account may upload. A removed member still may. */
export function getUploadingMemberId(profile: Profile | null): string | null {
  return profile?.membership?.memberId ?? profile?.removedMembership?.memberId ?? null;
}

export function markMembershipRemoved(profile: Profile): Profile {
  if (!profile.membership) return profile;
  const { memberId, organisation } = profile.membership;
  return {
    ...profile,
    membership: null,
    removedMembership: { memberId, organisationName: organisation.name },
  };
}
