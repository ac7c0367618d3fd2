import { Button, SimpleGrid, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { Page } from '../../components/page';
import { SectionCard } from '../../components/section-card';
import { useMembership } from '../../hooks/use-membership';
import { AccountCard } from './account-card';
import { AppearanceCard } from './appearance-card';
import { DeleteOrganisationCard } from './delete-organisation-card';
import { OrganisationCard } from './organisation-card';
import { RetentionCard } from './retention-card';

export function SettingsPage(): ReactElement {
  const { role, organisation } = useMembership();
  const isAdmin = role === 'admin';

  return (
    <Page
      title="Settings"
      description={
        isAdmin ? 'Your organisation and your account.' : `Your account at ${organisation.name}.`
      }
    >
      <SimpleGrid cols={{ base: 1, lg: 2 }} spacing={18}>
        {isAdmin && <OrganisationCard />}
        <Stack gap={18}>
          {isAdmin && <RetentionCard />}
          <AppearanceCard />
          <AccountCard />
        </Stack>
      </SimpleGrid>
      {isAdmin && organisation.type === 'family' && (
        <SectionCard
          title="Activity log"
          description="Who released a lock or changed a member, and when."
          action={
            <Button component={Link} to="/activity" variant="outline">
              Open the log
            </Button>
          }
        />
      )}
      {isAdmin && <DeleteOrganisationCard />}
    </Page>
  );
}
