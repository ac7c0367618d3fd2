import { Button } from '@mantine/core';
import { SearchNormal1 } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import type { DebouncedSearch } from '../hooks/use-debounced-search';
import { EmptyState } from './empty-state';

export function NoSearchResults({ search }: { search: DebouncedSearch }): ReactElement {
  return (
    <EmptyState
      icon={SearchNormal1}
      title="No matches"
      description={`Nothing here matches “${search.debouncedText}”.`}
    >
      <Button variant="outline" onClick={() => search.setText('')}>
        Clear search
      </Button>
    </EmptyState>
  );
}
