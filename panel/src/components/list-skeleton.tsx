import { Group, Skeleton, Stack } from '@mantine/core';
import type { ReactElement } from 'react';

const ROW_COUNT = 6;

export function ListSkeleton(): ReactElement {
  return (
    <Stack gap="lg" py="sm">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Group key={index} wrap="nowrap">
          <Skeleton circle height={36} flex="none" />
          <Skeleton height={14} flex={3} />
          <Skeleton height={14} flex={2} />
          <Skeleton height={14} flex={1} />
        </Group>
      ))}
    </Stack>
  );
}
