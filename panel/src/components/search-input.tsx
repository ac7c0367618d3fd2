import { TextInput } from '@mantine/core';
import { SearchNormal1 } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

const MAX_SEARCH_LENGTH = 100;

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactElement {
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<SearchNormal1 size={17} aria-hidden />}
      w={{ base: '100%', sm: 300 }}
      maxLength={MAX_SEARCH_LENGTH}
      value={value}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  );
}
