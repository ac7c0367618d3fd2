import { getDashboardOptions, getOrganisationOptions } from '@hushblock/api-client/react-query';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { DashboardReport, REPORT_QUERY_OPTIONS } from './dashboard-report';
import { DashboardSkeleton } from './dashboard-skeleton';
import { DateRangeMenu } from './date-range-menu';
import { ExportMenu } from './export-menu';
import { SetupChecklist } from './setup-checklist';
import { useDateRange } from './use-date-range';

const SETUP_POLL_INTERVAL_MS = 5000;

export function DashboardPage(): ReactElement {
  const { range } = useDateRange();
  const organisationQuery = useQuery({
    ...getOrganisationOptions(),
    refetchInterval: ({ state }) => state.data?.setup.hasLock === false && SETUP_POLL_INTERVAL_MS,
  });
  const organisation = organisationQuery.data;
  const isSettingUp = organisation?.setup.hasLock === false;
  const dashboardQuery = useQuery({
    ...getDashboardOptions({ query: range }),
    enabled: !isSettingUp,
    ...REPORT_QUERY_OPTIONS,
  });

  if (isSettingUp) {
    return (
      <Page title="Dashboard" description="Your figures appear here after the first lock.">
        <SetupChecklist organisation={organisation} />
      </Page>
    );
  }

  return (
    <Page
      title="Dashboard"
      description="How many phones were locked and for how long. Never what anyone did on them."
      actions={
        <>
          <DateRangeMenu />
          <ExportMenu />
        </>
      }
    >
      <QueryState query={dashboardQuery} skeleton={<DashboardSkeleton />}>
        {(dashboard) =>
          organisationQuery.isPending ? (
            <DashboardSkeleton />
          ) : (
            <DashboardReport dashboard={dashboard} />
          )
        }
      </QueryState>
    </Page>
  );
}
