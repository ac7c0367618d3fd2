import { Avatar, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { getInitials } from '../utils/text';

interface PersonLabelProps {
  /** Null once the person's data has been deleted. */
  name: string | null;
  detail?: string | null;
}

export function PersonLabel({ name, detail }: PersonLabelProps): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar color="primary" size={36} aria-hidden>
        <Text span fz={13} fw={700}>
          {name === null ? '?' : getInitials(name)}
        </Text>
      </Avatar>
      <div style={{ overflowWrap: 'anywhere' }}>
        <Text inherit fw={700} lh={1.3}>
          {name ?? 'A deleted member'}
        </Text>
        {detail && (
          <Text c="dimmed" fz={13}>
            {detail}
          </Text>
        )}
      </div>
    </Group>
  );
}
