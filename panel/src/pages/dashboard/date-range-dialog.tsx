import { getDashboardOptions } from '@hushblock/api-client/react-query';
import { SimpleGrid, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { DialogForm } from '../../components/dialogs/dialog-form';
import { openDialog } from '../../components/dialogs/open-dialog';
import type { DateRange } from './date-range';
import { useDateRange } from './use-date-range';

function DateRangeForm(): ReactElement {
  const queryClient = useQueryClient();
  const { range, today, selectRange } = useDateRange();
  const form = useForm<DateRange>({
    initialValues: range,
    validate: { startDate: isNotEmpty('Enter a date.'), endDate: isNotEmpty('Enter a date.') },
  });

  // Fetching first lets the server refuse a reversed or oversized range at the field.
  async function applyRange(query: DateRange): Promise<void> {
    await queryClient.fetchQuery(getDashboardOptions({ query }));
    selectRange(query);
  }

  return (
    <DialogForm form={form} submitLabel="Show locks" onSubmit={applyRange}>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          type="date"
          label="Start date"
          max={today}
          data-autofocus
          {...form.getInputProps('startDate')}
        />
        <TextInput type="date" label="End date" max={today} {...form.getInputProps('endDate')} />
      </SimpleGrid>
    </DialogForm>
  );
}

export function openDateRangeDialog(): void {
  openDialog('Choose dates', <DateRangeForm />);
}
