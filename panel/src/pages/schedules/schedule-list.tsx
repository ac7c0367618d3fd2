import { deleteSchedule, type SchedulePublic } from '@hushblock/api-client';
import { Box, Group, Stack, Text } from '@mantine/core';
import { Clock, Edit2, Trash } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { ActionsMenu } from '../../components/actions-menu';
import { openConfirmation } from '../../components/dialogs/confirmation-dialog';
import { IconChip } from '../../components/icon-chip';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import { formatMinutes } from '../../utils/duration';
import { openEditScheduleDialog } from './schedule-dialog';
import { getDurationMinutes } from './schedule-times';
import { formatWeekdays } from './weekdays';

function ScheduleItem({ schedule }: { schedule: SchedulePublic }): ReactElement {
  const { formatTimeOfDay } = useTimeFormatter();
  const times = `${formatTimeOfDay(schedule.startTime)} to ${formatTimeOfDay(schedule.endTime)}`;
  const days = formatWeekdays(schedule.weekdays);

  function confirmDelete(): void {
    openConfirmation({
      title: 'Delete this schedule?',
      consequence: `${days}, ${times} will no longer end locks. A lock that has already started keeps its end time.`,
      confirmLabel: 'Delete schedule',
      successMessage: 'Schedule deleted',
      onConfirm: () => deleteSchedule({ path: { schedule_id: schedule.id } }),
    });
  }

  return (
    <Group role="listitem" gap="sm" wrap="nowrap">
      <IconChip icon={Clock} />
      <Box flex={1}>
        <Text fw={700} fz={15}>
          {times}
        </Text>
        <Text c="dimmed" fz={13}>
          {days} · {formatMinutes(getDurationMinutes(schedule))}
        </Text>
      </Box>
      <ActionsMenu
        subject={`${days}, ${times}`}
        actions={[
          { label: 'Edit', icon: Edit2, onSelect: () => openEditScheduleDialog(schedule) },
          { label: 'Delete', icon: Trash, isDestructive: true, onSelect: confirmDelete },
        ]}
      />
    </Group>
  );
}

export function ScheduleList({ schedules }: { schedules: SchedulePublic[] }): ReactElement {
  return (
    <Stack role="list" gap="sm">
      {schedules.map((schedule) => (
        <ScheduleItem key={schedule.id} schedule={schedule} />
      ))}
    </Stack>
  );
}
