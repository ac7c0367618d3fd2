import { listBlocksOptions } from '@hushblock/api-client/react-query';
import { Button, SimpleGrid, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Add, Printer } from 'iconsax-reactjs';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { SectionCard } from '../../components/section-card';
import { formatShortId } from '../../utils/text';
import { ActiveBlocks } from './active-blocks';
import { openAddBlocksDialog } from './add-blocks-dialog';

/** Keeps `activeLockCount` current for the retire confirmation. */
const POLL_INTERVAL_MS = 15_000;

export function BlocksPage(): ReactElement {
  const blocksQuery = useQuery({ ...listBlocksOptions(), refetchInterval: POLL_INTERVAL_MS });
  const blocks = blocksQuery.data?.items ?? [];
  const activeBlocks = blocks.filter((block) => block.status === 'active');
  const retiredBlocks = blocks.filter((block) => block.status === 'retired');

  const actions = (
    <>
      {activeBlocks.length > 1 && (
        <Button
          component={Link}
          to="/blocks/labels"
          variant="outline"
          leftSection={<Printer size={18} aria-hidden />}
        >
          Print all labels
        </Button>
      )}
      <Button leftSection={<Add size={20} aria-hidden />} onClick={openAddBlocksDialog}>
        Add blocks
      </Button>
    </>
  );

  return (
    <Page
      title="Blocks"
      description="What people tap or scan to lock, and again to unlock."
      actions={actions}
    >
      <QueryState query={blocksQuery}>{() => <ActiveBlocks blocks={activeBlocks} />}</QueryState>
      {retiredBlocks.length > 0 && (
        <SectionCard title="Retired blocks" description="These no longer start locks.">
          <SimpleGrid role="list" cols={{ base: 2, md: 4 }}>
            {retiredBlocks.map((block) => (
              <div key={block.id} role="listitem">
                <Text fw={700} fz={15}>
                  {block.label}
                </Text>
                <Text c="dimmed" fz={13}>
                  {formatShortId(block.id)}
                </Text>
              </div>
            ))}
          </SimpleGrid>
        </SectionCard>
      )}
    </Page>
  );
}
