import type { LiveLocksSummary } from '@hushblock/api-client';
import { Box, Flex, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { SectionCard } from '../../components/section-card';
import { formatNumber } from '../../utils/text';
import { getSummarySegments } from './summary-segments';

/** Up to this many people get a cell each. A larger group gets one proportional cell per segment. */
const MAX_CELL_COUNT = 40;

export function LockSummary({ summary }: { summary: LiveLocksSummary }): ReactElement | null {
  const { lockedCount, expectedCount } = summary;
  const personCount = expectedCount ?? lockedCount;
  if (personCount === 0) return null;

  const segments = getSummarySegments(summary);
  const isProportional = personCount > MAX_CELL_COUNT;
  const cells = isProportional
    ? segments
    : segments.flatMap(({ count, color }) =>
        Array.from({ length: count }, () => ({ count: 1, color })),
      );

  return (
    <SectionCard>
      <Flex align="center" columnGap="xl" rowGap="sm" wrap="wrap">
        <Text fz="xl" fw={700} lh={1} c="dimmed">
          <Text span inherit fz={48} mr={6} c="var(--mantine-color-text)">
            {formatNumber(lockedCount)}
          </Text>
          {expectedCount === null ? ' locked' : ` of ${formatNumber(expectedCount)} locked`}
        </Text>
        <Stack gap={6} flex="1 1 20rem" miw={0}>
          <Flex gap={{ base: 2, sm: 4 }} aria-hidden>
            {cells.map(({ count, color }, index) => (
              <Box
                key={index}
                flex={count}
                miw={4}
                maw={isProportional ? undefined : 56}
                h={26}
                bdrs={8}
                bg={color}
              />
            ))}
          </Flex>
          <Flex columnGap="lg" wrap="wrap">
            {segments.map(({ label, count, color }) => (
              <Group key={label} gap={6}>
                <Box w={8} h={8} bdrs="xl" bg={color} />
                <Text c="dimmed" size="sm">
                  {formatNumber(count)} {label}
                </Text>
              </Group>
            ))}
          </Flex>
        </Stack>
      </Flex>
    </SectionCard>
  );
}
