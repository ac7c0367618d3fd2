import type { BlockTotals } from '@hushblock/api-client';
import { Button, Group, Progress, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { openDialog } from '../../components/dialogs/open-dialog';
import { SectionCard } from '../../components/section-card';
import { formatCount } from '../../utils/text';

const TOP_BLOCK_COUNT = 5;

function BlockBars({ blocks }: { blocks: BlockTotals[] }): ReactElement {
  const maxPhoneCount = Math.max(...blocks.map((block) => block.lockedPhoneCount));

  return (
    <Stack role="list" gap="sm">
      {blocks.map(({ blockId, label, lockedPhoneCount }) => (
        <Stack key={blockId} role="listitem" gap={5}>
          <Group justify="space-between" align="flex-end" wrap="nowrap">
            <Text size="sm" fw={700} miw={0}>
              {label}
            </Text>
            <Text size="sm" c="dimmed" flex="none">
              {formatCount(lockedPhoneCount, 'phone')}
            </Text>
          </Group>
          <Progress.Root size={10} radius="xl" bg="var(--color-surface-tint)">
            <Progress.Section
              value={(lockedPhoneCount / maxPhoneCount) * 100}
              bdrs="xl"
              withAria={false}
            />
          </Progress.Root>
        </Stack>
      ))}
    </Stack>
  );
}

export function BlockTotalsCard({ blocks }: { blocks: BlockTotals[] }): ReactElement {
  return (
    <SectionCard
      title="By block"
      flex="1 1 15.5rem"
      action={
        blocks.length > TOP_BLOCK_COUNT && (
          <Button
            variant="subtle"
            px="sm"
            m={-8}
            aria-label="See all blocks"
            onClick={() => openDialog('Locked phones by block', <BlockBars blocks={blocks} />)}
          >
            See all
          </Button>
        )
      }
    >
      <BlockBars blocks={blocks.slice(0, TOP_BLOCK_COUNT)} />
    </SectionCard>
  );
}
