import { Avatar, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { getInitials } from '../utils/text';

interface PersonLabelProps {
  name: string;
  detail?: string | null;
}

export function PersonLabel({ name, detail }: PersonLabelProps): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar color="primary" size={36} aria-hidden>
        <Text span fz={13} fw={700}>
          {getInitials(name)}
        </Text>
      </Avatar>
      <div style={{ overflowWrap: 'anywhere' }}>
        <Text inherit fw={700} lh={1.3}>
          {name}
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
