import { createRoster, type RosterInput } from '@hushblock/api-client';
import { listRostersOptions } from '@hushblock/api-client/react-query';
import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Add, DocumentUpload, People } from 'iconsax-reactjs';
import type { ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';

import { openDialog } from '../../components/dialogs/open-dialog';
import { EmptyState } from '../../components/empty-state';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { SectionCard } from '../../components/section-card';
import { RosterList } from './roster-list';
import { RosterNameForm } from './roster-name-form';
import { useRosterTerms } from './rosters-guard';

export function RostersPage(): ReactElement {
  const terms = useRosterTerms();
  const navigate = useNavigate();
  const rostersQuery = useQuery(listRostersOptions());

  async function createAndOpenRoster(body: RosterInput): Promise<void> {
    const { data: roster } = await createRoster({ body });
    await navigate(`/rosters/${roster.id}`);
  }

  function openCreateDialog(): void {
    openDialog(
      `Add ${terms.singular}`,
      <RosterNameForm placeholder={terms.exampleName} onSubmit={createAndOpenRoster} />,
    );
  }

  const actions = (
    <>
      <Button
        component={Link}
        to="/rosters/import"
        variant="outline"
        leftSection={<DocumentUpload size={18} aria-hidden />}
      >
        Import CSV
      </Button>
      <Button leftSection={<Add size={20} aria-hidden />} onClick={openCreateDialog}>
        Add {terms.singular}
      </Button>
    </>
  );

  return (
    <Page
      title={terms.title}
      description={`See who in a ${terms.singular} has locked, and let its staff release them.`}
      actions={actions}
    >
      <SectionCard>
        <QueryState query={rostersQuery}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon={People}
                title={`No ${terms.plural} yet`}
                description="Import them all from a spreadsheet, even before anyone has joined."
              >
                <Button component={Link} to="/rosters/import" variant="outline">
                  Import {terms.plural}
                </Button>
              </EmptyState>
            ) : (
              <RosterList rosters={items} />
            )
          }
        </QueryState>
      </SectionCard>
    </Page>
  );
}
