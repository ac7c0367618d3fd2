import { Button } from '@mantine/core';
import { Add, Box, Copy } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/empty-state';
import { FilterSelect } from '../../components/filter-select';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { SectionCard } from '../../components/section-card';
import { useActiveBlocks } from '../../hooks/use-active-blocks';
import { useSearchParam } from '../../hooks/use-search-param';
import { openAddBlocksDialog } from '../blocks/add-blocks-dialog';
import { BlockSchedules } from './block-schedules';
import { openCopySchedulesDialog } from './copy-schedules-dialog';
import { openAddScheduleDialog } from './schedule-dialog';

export function SchedulesPage(): ReactElement {
  const [blockId, setBlockId] = useSearchParam('block');
  const blocksQuery = useActiveBlocks();
  const blocks = blocksQuery.data ?? [];
  const block = blocks.find(({ id }) => id === blockId) ?? blocks[0];

  const actions = block && (
    <>
      <FilterSelect
        label="Block"
        icon={Box}
        options={blocks.map(({ id, label }) => ({ id, name: label }))}
        value={block.id}
        onChange={setBlockId}
      />
      {block.scheduleCount > 0 && blocks.length > 1 && (
        <Button
          variant="outline"
          leftSection={<Copy size={18} aria-hidden />}
          onClick={() => openCopySchedulesDialog(block, blocks)}
        >
          Copy to blocks
        </Button>
      )}
      <Button
        leftSection={<Add size={20} aria-hidden />}
        onClick={() => openAddScheduleDialog(block.id)}
      >
        Add schedule
      </Button>
    </>
  );

  return (
    <Page
      title="Schedules"
      description="People tap to lock. The end of the schedule unlocks them."
      actions={actions}
    >
      <QueryState query={blocksQuery}>
        {() =>
          block ? (
            <BlockSchedules block={block} />
          ) : (
            <SectionCard>
              <EmptyState
                icon={Box}
                title="Add a block first"
                description="Each schedule belongs to a block."
              >
                <Button onClick={openAddBlocksDialog}>Add blocks</Button>
              </EmptyState>
            </SectionCard>
          )
        }
      </QueryState>
    </Page>
  );
}
