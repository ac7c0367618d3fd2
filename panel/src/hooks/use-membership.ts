import type { Membership } from '@hushblock/api-client';
import { createContext, use } from 'react';

export const MembershipContext = createContext<Membership | null>(null);

export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('useMembership was called outside MembershipContext');
  return membership;
}
