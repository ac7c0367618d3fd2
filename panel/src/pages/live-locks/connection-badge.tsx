import { Badge, Box } from '@mantine/core';
import type { ReactElement } from 'react';

import type { StatusBadge } from '../../utils/lock-statuses';
import type { ConnectionState } from './change-stream';

const CONNECTION_BADGES: Record<ConnectionState, StatusBadge> = {
  connecting: { label: 'Connecting', tone: 'neutral' },
  live: { label: 'Live', tone: 'success' },
  reconnecting: { label: 'Reconnecting', tone: 'warning' },
};

export function ConnectionBadge({ state }: { state: ConnectionState }): ReactElement {
  const { label, tone } = CONNECTION_BADGES[state];
  return (
    <Badge
      role="status"
      aria-label="Connection"
      color={tone}
      leftSection={<Box w={6} h={6} bdrs="xl" bg="currentColor" />}
    >
      {label}
    </Badge>
  );
}
