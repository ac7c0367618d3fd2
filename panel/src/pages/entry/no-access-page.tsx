import type { Profile } from '@hushblock/api-client';
import { Text } from '@mantine/core';
import { ShieldSecurity } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/empty-state';
import { SignOutButton } from '../../components/sign-out-button';
import { StandaloneLayout } from '../../shell/standalone-layout';

function describeMissingAccess({ membership, removedMembership }: Profile): string {
  if (membership) {
    return `You're a member of ${membership.organisation.name}. Your locks and history are in the Hushblock app on your phone.`;
  }
  if (removedMembership) {
    return `You were removed from ${removedMembership.organisationName}. An administrator there can restore you.`;
  }
  return 'To join a group, enter its invite code in the Hushblock app. To start one, ask whoever runs this server to allow your email address.';
}

export function NoAccessPage({ profile }: { profile: Profile }): ReactElement {
  return (
    <StandaloneLayout>
      <EmptyState
        icon={ShieldSecurity}
        title="This panel is for administrators"
        titleOrder={1}
        description={describeMissingAccess(profile)}
      >
        <SignOutButton />
      </EmptyState>
      <Text c="dimmed" size="sm" ta="center">
        Signed in as {profile.account.email}
      </Text>
    </StandaloneLayout>
  );
}
