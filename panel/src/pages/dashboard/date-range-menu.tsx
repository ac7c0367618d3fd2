import { Button, Menu } from '@mantine/core';
import { ArrowDown2, Calendar } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { formatDateRange, formatPreset, PRESET_DAY_COUNTS } from './date-range';
import { openDateRangeDialog } from './date-range-dialog';
import { useDateRange } from './use-date-range';

export function DateRangeMenu(): ReactElement {
  const { range, today, selectPreset } = useDateRange();

  return (
    <Menu>
      <Menu.Target>
        <Button
          variant="default"
          radius="md"
          fw={600}
          miw="max-content"
          leftSection={<Calendar size={18} aria-hidden />}
          rightSection={<ArrowDown2 size={16} aria-hidden />}
        >
          {formatDateRange(range, today)}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Menu.Item key={dayCount} onClick={() => selectPreset(dayCount)}>
            {formatPreset(dayCount)}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item onClick={openDateRangeDialog}>Choose dates</Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
