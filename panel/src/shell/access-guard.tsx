import { getProfileOptions } from '@hushblock/api-client/react-query';
import { useQuery } from '@tanstack/react-query';
import { lazy, type ReactElement, Suspense } from 'react';

import { getErrorCode } from '../api/errors';
import { MembershipContext } from '../hooks/use-membership';
import { NoAccessPage } from '../pages/entry/no-access-page';
import { FailureScreen } from './failure-screen';
import { LaunchScreen } from './launch-screen';
import { Shell } from './shell';

const CreateOrganisationPage = lazy(async () => ({
  default: (await import('../pages/entry/create-organisation-page')).CreateOrganisationPage,
}));

/** Mounts the panel's pages only for administrators and staff. */
export function AccessGuard(): ReactElement {
  const { data: profile, error } = useQuery(getProfileOptions());

  const isRedirectingToSignIn = getErrorCode(error) === 'invalid_token';
  if (isRedirectingToSignIn) return <LaunchScreen />;
  if (!profile) return error ? <FailureScreen error={error} /> : <LaunchScreen />;

  const { membership } = profile;
  if (!membership && profile.canCreateOrganisation) {
    return (
      <Suspense fallback={<LaunchScreen />}>
        <CreateOrganisationPage />
      </Suspense>
    );
  }
  if (!membership || membership.role === 'member') return <NoAccessPage profile={profile} />;

  return (
    <MembershipContext value={membership}>
      <Shell />
    </MembershipContext>
  );
}
