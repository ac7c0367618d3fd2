import type { SessionReportRow } from '@hushblock/api-client';
import { differenceInSeconds } from 'date-fns';
import type { ReactElement } from 'react';

import { type Column, DataTable } from '../../components/data-table';
import { PersonLabel } from '../../components/person-label';
import { StatusBadges } from '../../components/status-badges';
import { useNow } from '../../hooks/use-now';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import { formatSeconds } from '../../utils/duration';
import { getLockSessionBadges } from './lock-session-badges';

export function LockSessionsTable({
  lockSessions,
}: {
  lockSessions: SessionReportRow[];
}): ReactElement {
  const now = useNow();
  const { formatDateTime } = useTimeFormatter();

  const columns: Column<SessionReportRow>[] = [
    { header: 'Member', renderCell: ({ memberName }) => <PersonLabel name={memberName} /> },
    { header: 'Block', renderCell: ({ blockLabel }) => blockLabel },
    { header: 'Started', renderCell: ({ startedAt }) => formatDateTime(startedAt, now) },
    {
      header: 'Ended',
      renderCell: ({ startedAt, endedAt }) => endedAt && formatDateTime(endedAt, startedAt),
    },
    {
      header: 'Duration',
      renderCell: ({ startedAt, endedAt }) =>
        endedAt && formatSeconds(differenceInSeconds(endedAt, startedAt)),
    },
    {
      header: 'Ended by',
      renderCell: (row) => <StatusBadges badges={getLockSessionBadges(row)} />,
    },
  ];

  return (
    <DataTable label="Locks" columns={columns} rows={lockSessions} getRowKey={({ id }) => id} />
  );
}
