import type { Membership, OrganisationType } from '@hushblock/api-client';
import {
  Box,
  Calendar,
  ChartSquare,
  DocumentText,
  type Icon,
  Lock1,
  People,
  Profile2User,
  Setting2,
} from 'iconsax-reactjs';

import { ORGANISATION_TYPES } from '../utils/organisation-types';

export interface NavigationItem {
  label: string;
  to: string;
  icon: Icon;
}

const LIVE_LOCKS_ITEM = { label: 'Live locks', to: '/live-locks', icon: Lock1 };
const SETTINGS_ITEM = { label: 'Settings', to: '/settings', icon: Setting2 };

export function getNavigationItems(
  role: Membership['role'],
  organisationType: OrganisationType,
): NavigationItem[] {
  if (role !== 'admin') return [LIVE_LOCKS_ITEM, SETTINGS_ITEM];

  // A family has no rosters, and reaches its activity log from Settings.
  const { rosterTerms } = ORGANISATION_TYPES[organisationType];
  const institutionItems = rosterTerms
    ? [
        { label: rosterTerms.title, to: '/rosters', icon: People },
        { label: 'Activity log', to: '/activity', icon: DocumentText },
      ]
    : [];
  return [
    { label: 'Dashboard', to: '/dashboard', icon: ChartSquare },
    LIVE_LOCKS_ITEM,
    { label: 'Blocks', to: '/blocks', icon: Box },
    { label: 'Schedules', to: '/schedules', icon: Calendar },
    { label: 'Members', to: '/members', icon: Profile2User },
    ...institutionItems,
    SETTINGS_ITEM,
  ];
}
