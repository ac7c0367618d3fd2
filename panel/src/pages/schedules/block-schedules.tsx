import type { BlockPublic } from '@hushblock/api-client';
import { listSchedulesOptions } from '@hushblock/api-client/react-query';
import { Button, Flex } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Calendar } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/empty-state';
import { QueryState } from '../../components/query-state';
import { SectionCard } from '../../components/section-card';
import { useMembership } from '../../hooks/use-membership';
import { formatMinutes } from '../../utils/duration';
import { formatTimezone } from '../../utils/time-formatter';
import { openAddScheduleDialog, openEditScheduleDialog } from './schedule-dialog';
import { ScheduleList } from './schedule-list';
import { WeekView } from './week-view';

export function BlockSchedules({ block }: { block: BlockPublic }): ReactElement {
  const { timezone } = useMembership().organisation;
  const schedulesQuery = useQuery(listSchedulesOptions({ path: { block_id: block.id } }));
  const maxDuration =
    block.defaultLockMinutes === null ? '12 hours' : formatMinutes(block.defaultLockMinutes);

  return (
    <QueryState query={schedulesQuery}>
      {({ items: schedules }) =>
        schedules.length === 0 ? (
          <SectionCard>
            <EmptyState
              icon={Calendar}
              title="No schedules yet"
              description={`A lock on ${block.label} lasts until the next tap, or ${maxDuration} at most.`}
            >
              <Button variant="outline" onClick={() => openAddScheduleDialog(block.id)}>
                Add the first schedule
              </Button>
            </EmptyState>
          </SectionCard>
        ) : (
          <Flex gap={18} wrap="wrap">
            <SectionCard
              title={block.label}
              description={`Times are in ${formatTimezone(timezone)}.`}
              flex="20 1 34rem"
            >
              <WeekView schedules={schedules} onSelect={openEditScheduleDialog} />
            </SectionCard>
            <SectionCard
              title="Every week"
              description="A tap up to 10 minutes early counts."
              flex="1 1 19rem"
            >
              <ScheduleList schedules={schedules} />
            </SectionCard>
          </Flex>
        )
      }
    </QueryState>
  );
}
