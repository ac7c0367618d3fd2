import { getProfileOptions } from '@hushblock/api-client/react-query';
import { Group } from '@mantine/core';
import { useSuspenseQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { PersonLabel } from '../../components/person-label';
import { SectionCard } from '../../components/section-card';
import { SignOutButton } from '../../components/sign-out-button';

export function AccountCard(): ReactElement {
  // Never suspends, because AccessGuard has already loaded the profile.
  const { account } = useSuspenseQuery(getProfileOptions()).data;

  return (
    <SectionCard title="Your account">
      <Group justify="space-between">
        <PersonLabel name={account.displayName} detail={account.email} />
        <SignOutButton />
      </Group>
    </SectionCard>
  );
}
