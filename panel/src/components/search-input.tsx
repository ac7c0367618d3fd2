import { TextInput } from '@mantine/core';
import { SearchNormal1 } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import type { DebouncedSearch } from '../hooks/use-debounced-search';

const MAX_SEARCH_LENGTH = 100;

interface SearchInputProps {
  label: string;
  search: DebouncedSearch;
}

export function SearchInput({ label, search }: SearchInputProps): ReactElement {
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<SearchNormal1 size={17} aria-hidden />}
      w={{ base: '100%', sm: 300 }}
      maxLength={MAX_SEARCH_LENGTH}
      value={search.text}
      onChange={(event) => search.setText(event.currentTarget.value)}
    />
  );
}
