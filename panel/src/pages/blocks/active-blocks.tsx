import type { BlockPublic } from '@hushblock/api-client';
import { Button, SimpleGrid } from '@mantine/core';
import { Box } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/empty-state';
import { NoSearchResults } from '../../components/no-search-results';
import { Notice } from '../../components/notice';
import { Pager } from '../../components/pager';
import { SearchInput } from '../../components/search-input';
import { SectionCard } from '../../components/section-card';
import { useDebouncedSearch } from '../../hooks/use-debounced-search';
import { getPageItems, usePagination } from '../../hooks/use-pagination';
import { matchesSearch } from '../../utils/text';
import { openAddBlocksDialog } from './add-blocks-dialog';
import { BlockCard } from './block-card';

const PAGE_SIZE = 12;
const MIN_SEARCHABLE_BLOCK_COUNT = 7;

export function ActiveBlocks({ blocks }: { blocks: BlockPublic[] }): ReactElement {
  const search = useDebouncedSearch();
  const pagination = usePagination(PAGE_SIZE, search.debouncedText);
  const matchingBlocks = blocks.filter(
    ({ label, id }) =>
      matchesSearch(label, search.debouncedText) || id.startsWith(`${search.debouncedText}-`),
  );

  if (blocks.length === 0) {
    return (
      <SectionCard>
        <EmptyState
          icon={Box}
          title="No blocks yet"
          description="Add one for each room or table where people will lock their phones."
        >
          <Button variant="outline" onClick={openAddBlocksDialog}>
            Add your first block
          </Button>
        </EmptyState>
      </SectionCard>
    );
  }

  return (
    <>
      {(blocks.length >= MIN_SEARCHABLE_BLOCK_COUNT || search.text) && (
        <SearchInput label="Search blocks" search={search} />
      )}
      {matchingBlocks.length === 0 && <NoSearchResults search={search} />}
      <SimpleGrid type="container" cols={{ base: 1, '680px': 2, '1040px': 3 }} spacing={18}>
        {getPageItems(matchingBlocks, pagination).map((block) => (
          <BlockCard key={block.id} block={block} />
        ))}
      </SimpleGrid>
      <Pager pagination={pagination} totalCount={matchingBlocks.length} />
      {blocks.some((block) => !block.tagUid) && (
        <Notice tone="primary">
          A block with no tag works by its QR code. To write an NFC sticker, sign in to the
          Hushblock app and choose Settings, then Set up a block.
        </Notice>
      )}
    </>
  );
}
