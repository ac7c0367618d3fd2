import { getRosterOptions } from '@hushblock/api-client/react-query';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';

import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { RosterActions } from './roster-actions';
import { RosterEntriesCard } from './roster-entries-card';
import { RosterStaffCard } from './roster-staff-card';
import { useRosterTerms } from './rosters-guard';

export function RosterPage(): ReactElement {
  const terms = useRosterTerms();
  const { rosterId = '' } = useParams();
  const rosterQuery = useQuery(getRosterOptions({ path: { roster_id: rosterId } }));

  return (
    <Page
      title={rosterQuery.data?.name ?? terms.title}
      description="People are matched by email address, whenever they join."
      backLink={{ to: '/rosters', label: `Back to ${terms.plural}` }}
      actions={rosterQuery.data && <RosterActions roster={rosterQuery.data} />}
    >
      <QueryState query={rosterQuery}>
        {(roster) => (
          <>
            <RosterStaffCard roster={roster} />
            <RosterEntriesCard roster={roster} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
