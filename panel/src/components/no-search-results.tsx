import { Button } from '@mantine/core';
import { SearchNormal1 } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { EmptyState } from './empty-state';

interface NoSearchResultsProps {
  search: string;
  onClear: () => void;
}

export function NoSearchResults({ search, onClear }: NoSearchResultsProps): ReactElement {
  return (
    <EmptyState
      icon={SearchNormal1}
      title="No matches"
      description={`Nothing here matches “${search.trim()}”.`}
    >
      <Button variant="outline" onClick={onClear}>
        Clear search
      </Button>
    </EmptyState>
  );
}
