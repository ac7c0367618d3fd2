import { Badge, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { LOCK_STATUSES } from '../../utils/lock-statuses';

export function StatusGuide(): ReactElement {
  return (
    <Stack component="dl" gap="sm" m={0}>
      {Object.values(LOCK_STATUSES).map(({ label, tone, explanation }) => (
        <div key={label}>
          <Badge component="dt" color={tone}>
            {label}
          </Badge>
          <Text component="dd" c="dimmed" size="sm" mt={2}>
            {explanation}
          </Text>
        </div>
      ))}
    </Stack>
  );
}
