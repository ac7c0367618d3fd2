import '@mantine/charts/styles.layer.css';

import type { DayTotals } from '@hushblock/api-client';
import { BarChart } from '@mantine/charts';
import { useReducedMotion } from '@mantine/hooks';
import { format, parseISO } from 'date-fns';
import { type ReactElement, useEffect } from 'react';
import { useActiveTooltipLabel } from 'recharts';

import { formatNumber } from '../../utils/text';

/** Beyond this many days, a day number alone is ambiguous. */
const MAX_DAYS_WITHOUT_MONTH = 31;

interface DailyChartProps {
  days: DayTotals[];
  selectedDate: string | undefined;
  onSelect: (date: string) => void;
}

/** Reports the bar that the pointer, a touch or the arrow keys last activated. */
function ActiveDateListener({ onSelect }: Pick<DailyChartProps, 'onSelect'>): null {
  const activeDate = useActiveTooltipLabel();
  useEffect(() => {
    if (typeof activeDate === 'string') onSelect(activeDate);
  }, [activeDate, onSelect]);
  return null;
}

export function DailyChart({ days, selectedDate, onSelect }: DailyChartProps): ReactElement {
  const prefersReducedMotion = useReducedMotion(false, { getInitialValueInEffect: false });
  const tickPattern = days.length > MAX_DAYS_WITHOUT_MONTH ? 'd MMM' : 'd';

  return (
    <BarChart
      h="100%"
      data={days.map((day) => ({
        ...day,
        color: day.date === selectedDate ? 'primary' : undefined,
      }))}
      dataKey="date"
      series={[
        { name: 'lockedPhoneCount', label: 'Locked phones', color: 'var(--color-primary-muted)' },
      ]}
      gridAxis="none"
      minBarSize={6}
      maxBarWidth={56}
      valueFormatter={formatNumber}
      barChartProps={{ barCategoryGap: '14%', title: 'Locked phones per day' }}
      barProps={{ radius: 10, isAnimationActive: !prefersReducedMotion }}
      xAxisProps={{
        minTickGap: 16,
        tickFormatter: (date: string) => format(parseISO(date), tickPattern),
      }}
      yAxisProps={{ allowDecimals: false, tickCount: 3, width: 44 }}
      tooltipProps={{ content: () => null, cursor: false }}
    >
      <ActiveDateListener onSelect={onSelect} />
    </BarChart>
  );
}
