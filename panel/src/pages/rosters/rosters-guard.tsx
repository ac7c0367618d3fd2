import type { ReactElement } from 'react';
import { Navigate, Outlet, useOutletContext } from 'react-router';

import { useMembership } from '../../hooks/use-membership';
import { ORGANISATION_TYPES, type RosterTerms } from '../../utils/organisation-types';

export function RostersGuard(): ReactElement {
  const { rosterTerms } = ORGANISATION_TYPES[useMembership().organisation.type];
  return rosterTerms ? <Outlet context={rosterTerms} /> : <Navigate to="/members" replace />;
}

/** Available to the routes below `RostersGuard`, but not to their dialogs. */
export function useRosterTerms(): RosterTerms {
  return useOutletContext<RosterTerms>();
}
