import { Badge, Group } from '@mantine/core';
import type { ReactElement } from 'react';

import type { StatusBadge } from '../utils/lock-statuses';

export function StatusBadges({ badges }: { badges: StatusBadge[] }): ReactElement {
  return (
    <Group gap={6}>
      {badges.map(({ label, tone, explanation }) => (
        <Badge key={label} color={tone} title={explanation}>
          {label}
        </Badge>
      ))}
    </Group>
  );
}
