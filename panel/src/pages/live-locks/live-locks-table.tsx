import type { LiveLockRow } from '@hushblock/api-client';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { type Column, DataTable } from '../../components/data-table';
import { PersonLabel } from '../../components/person-label';
import { StatusBadges } from '../../components/status-badges';
import { useNow } from '../../hooks/use-now';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import { ReleaseButton } from './release-button';
import { getRowBadges } from './row-badges';

export function LiveLocksTable({ rows }: { rows: LiveLockRow[] }): ReactElement {
  const now = useNow();
  const { formatTime, formatDateTime, formatTimeAgo } = useTimeFormatter();

  function formatEnd({ endedAt, endsAt }: LiveLockRow): string | null {
    if (endedAt) return `Ended ${formatTime(endedAt)}`;
    return endsAt && formatDateTime(endsAt, now);
  }

  const columns: Column<LiveLockRow>[] = [
    { header: 'Member', renderCell: (row) => <PersonLabel name={row.displayName} /> },
    { header: 'Status', renderCell: (row) => <StatusBadges badges={getRowBadges(row)} /> },
    { header: 'Block', renderCell: (row) => row.blockLabel },
    { header: 'Started', renderCell: (row) => row.startedAt && formatDateTime(row.startedAt, now) },
    { header: 'Ends', renderCell: formatEnd },
    {
      header: 'Last contact',
      renderCell: (row) => (
        <Text inherit c="dimmed">
          {formatTimeAgo(row.lastSeenAt, now)}
        </Text>
      ),
    },
  ];

  return (
    <DataTable
      label="Live locks"
      columns={columns}
      rows={rows}
      getRowKey={(row) => row.id}
      renderAction={({ lockSessionId, displayName, isLocked, releaseSent }) =>
        lockSessionId &&
        isLocked &&
        !releaseSent && <ReleaseButton lockSessionId={lockSessionId} displayName={displayName} />
      }
    />
  );
}
