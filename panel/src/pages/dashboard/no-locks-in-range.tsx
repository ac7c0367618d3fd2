import { Button } from '@mantine/core';
import { Clock } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/empty-state';
import { openDateRangeDialog } from './date-range-dialog';

export function NoLocksInRange(): ReactElement {
  return (
    <EmptyState
      icon={Clock}
      title="No locks on these days"
      description="Nobody locked a phone in this date range."
    >
      <Button variant="outline" onClick={openDateRangeDialog}>
        Choose other dates
      </Button>
    </EmptyState>
  );
}
