import type { DayTotals } from '@hushblock/api-client';
import { Badge, Box, Skeleton } from '@mantine/core';
import { format, parseISO } from 'date-fns';
import { lazy, type ReactElement, Suspense, useState } from 'react';

import { SectionCard } from '../../components/section-card';
import { formatCount } from '../../utils/text';

// The chart library is the panel's largest dependency, so the figures do not wait for it.
const DailyChart = lazy(async () => ({ default: (await import('./daily-chart')).DailyChart }));

export function DailyChartCard({ days }: { days: DayTotals[] }): ReactElement {
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay =
    days.find(({ date }) => date === selectedDate) ??
    days.findLast(({ lockedPhoneCount }) => lockedPhoneCount > 0);

  return (
    <SectionCard
      title="Locked phones per day"
      flex="2 1 30rem"
      action={
        selectedDay && (
          <Badge>
            {format(parseISO(selectedDay.date), 'EEE d MMM')} ·{' '}
            {formatCount(selectedDay.lockedPhoneCount, 'phone')}
          </Badge>
        )
      }
    >
      <Box h={226} mt="auto">
        <Suspense fallback={<Skeleton height="100%" aria-busy />}>
          <DailyChart days={days} selectedDate={selectedDay?.date} onSelect={setSelectedDate} />
        </Suspense>
      </Box>
    </SectionCard>
  );
}
