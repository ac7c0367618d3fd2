import type { RosterPublic } from '@hushblock/api-client';
import { Button, Flex } from '@mantine/core';
import type { ReactElement } from 'react';

import { openDialog } from '../../components/dialogs/open-dialog';
import { PersonLabel } from '../../components/person-label';
import { SectionCard } from '../../components/section-card';
import { RosterStaffForm } from './roster-staff-form';

export function RosterStaffCard({ roster }: { roster: RosterPublic }): ReactElement {
  const hasStaff = roster.staff.length > 0;

  return (
    <SectionCard
      title="Staff"
      description={
        hasStaff
          ? `They can see and release the locks of ${roster.name}.`
          : 'Nobody yet, so only administrators see these locks.'
      }
      action={
        <Button
          variant="outline"
          onClick={() => openDialog(`Staff of ${roster.name}`, <RosterStaffForm roster={roster} />)}
        >
          Choose staff
        </Button>
      }
    >
      {hasStaff && (
        <Flex columnGap="xl" rowGap="sm" wrap="wrap" fz={15}>
          {roster.staff.map(({ memberId, displayName }) => (
            <PersonLabel key={memberId} name={displayName} />
          ))}
        </Flex>
      )}
    </SectionCard>
  );
}
