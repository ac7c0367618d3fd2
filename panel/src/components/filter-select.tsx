import type { FilterOption } from '@hushblock/api-client';
import { Select } from '@mantine/core';
import type { Icon } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

const ALL_VALUE = 'all';
/** Below this, searching is not worth opening a phone's keyboard. */
const MIN_SEARCHABLE_OPTION_COUNT = 16;

interface FilterSelectProps {
  label: string;
  icon: Icon;
  /** If set, the first option has this label and selects `undefined`. */
  allLabel?: string;
  options: FilterOption[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function FilterSelect({
  label,
  icon: FilterIcon,
  allLabel,
  options,
  value,
  onChange,
}: FilterSelectProps): ReactElement {
  const allOptions = allLabel ? [{ id: ALL_VALUE, name: allLabel }, ...options] : options;
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  return (
    <Select
      aria-label={label}
      w={190}
      leftSection={<FilterIcon size={18} aria-hidden />}
      leftSectionPointerEvents="none"
      leftSectionWidth={38}
      rightSectionWidth={30}
      searchable={isSearchable}
      maxDropdownHeight={340}
      data={allOptions.map(({ id, name }) => ({ value: id, label: name }))}
      value={value ?? ALL_VALUE}
      onChange={(id) => onChange(id === null || id === ALL_VALUE ? undefined : id)}
      onFocus={isSearchable ? (event) => event.currentTarget.select() : undefined}
    />
  );
}
