import { SimpleGrid, Skeleton, Stack } from '@mantine/core';
import type { ReactElement } from 'react';

const STAT_CARD_COUNT = 4;

export function DashboardSkeleton(): ReactElement {
  return (
    <Stack gap={18}>
      <SimpleGrid cols={{ base: 2, lg: STAT_CARD_COUNT }} spacing={18}>
        {Array.from({ length: STAT_CARD_COUNT }, (_, index) => (
          <Skeleton key={index} height={144} radius="lg" />
        ))}
      </SimpleGrid>
      <Skeleton height={306} radius="lg" />
      <Skeleton height={208} radius="lg" />
    </Stack>
  );
}
