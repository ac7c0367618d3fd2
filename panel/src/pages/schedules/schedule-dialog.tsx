import {
  createSchedule,
  type ScheduleInput,
  type SchedulePublic,
  updateSchedule,
} from '@hushblock/api-client';
import { Group, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';

import { DialogForm } from '../../components/dialogs/dialog-form';
import { openDialog } from '../../components/dialogs/open-dialog';
import { formatMinutes } from '../../utils/duration';
import { getDurationMinutes } from './schedule-times';
import { WeekdayPicker } from './weekday-picker';

const NEW_SCHEDULE: ScheduleInput = {
  weekdays: [1, 2, 3, 4, 5],
  startTime: '09:00',
  endTime: '10:00',
};

interface ScheduleFormProps {
  initialValues: ScheduleInput;
  onSubmit: (body: ScheduleInput) => Promise<unknown>;
}

function ScheduleForm({ initialValues, onSubmit }: ScheduleFormProps): ReactElement {
  const form = useForm<ScheduleInput>({
    initialValues,
    // The rules span fields, so a change to any of them makes every error stale.
    onValuesChange: (): void => form.clearErrors(),
  });
  const durationMinutes = getDurationMinutes(form.values);

  return (
    <DialogForm form={form} submitLabel="Save" successMessage="Schedule saved" onSubmit={onSubmit}>
      <WeekdayPicker {...form.getInputProps('weekdays')} />
      <SimpleGrid cols={2}>
        <TextInput type="time" label="Start" {...form.getInputProps('startTime')} />
        <TextInput type="time" label="End" {...form.getInputProps('endTime')} />
      </SimpleGrid>
      <Group justify="space-between" px="md" py="sm" bdrs={14} bg="var(--color-surface-tint)">
        <Text c="dimmed" fw={600}>
          Duration
        </Text>
        <Text component="output" aria-label="Duration" c="primary" fz="xl" fw={700}>
          {durationMinutes > 0 ? formatMinutes(durationMinutes) : '–'}
        </Text>
      </Group>
    </DialogForm>
  );
}

export function openAddScheduleDialog(blockId: string): void {
  openDialog(
    'Add schedule',
    <ScheduleForm
      initialValues={NEW_SCHEDULE}
      onSubmit={(body) => createSchedule({ path: { block_id: blockId }, body })}
    />,
  );
}

export function openEditScheduleDialog({ id, weekdays, startTime, endTime }: SchedulePublic): void {
  openDialog(
    'Edit schedule',
    <ScheduleForm
      initialValues={{ weekdays, startTime, endTime }}
      onSubmit={(body) => updateSchedule({ path: { schedule_id: id }, body })}
    />,
  );
}
