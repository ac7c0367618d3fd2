import { getOrganisationOptions } from '@hushblock/api-client/react-query';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { InvitePoster } from './invite-poster';
import { PrintButton } from './print-button';
import classes from './print.module.css';

export function PosterPage(): ReactElement {
  const organisationQuery = useQuery(getOrganisationOptions());

  return (
    <Page
      title="Print invite"
      description="Anyone who sees this code can join, so put it up only where your members go."
      backLink={{ to: '/members', label: 'Back to members' }}
      actions={organisationQuery.data && <PrintButton />}
    >
      <QueryState query={organisationQuery}>
        {({ name, inviteCode }) => (
          <div className={classes.paper}>
            <InvitePoster organisationName={name} inviteCode={inviteCode} />
          </div>
        )}
      </QueryState>
    </Page>
  );
}
