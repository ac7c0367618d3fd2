import type { Membership } from '@hushblock/api-client';

export const ROLE_LABELS: Record<Membership['role'], string> = {
  member: 'Member',
  staff: 'Staff',
  admin: 'Administrator',
};
