import type { IconName } from '../components/ui/icon';
import type { Membership } from '../domain/profile';

export type OrganisationType = Membership['organisation']['type'];

export const organisationIcons: Record<OrganisationType, IconName> = {
  school: 'school',
  company: 'company',
  family: 'family',
};

export const roleLabels: Record<Membership['role'], string> = {
  member: 'Member',
  staff: 'Staff',
  admin: 'Administrator',
};
