import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../components/ui/stack';
import { Text } from '../../components/ui/text';
import { spacing } from '../../config/theme';
import type { HistoryWeek } from '../../hooks/use-history-week';
import { useTodayStartMs } from '../../hooks/use-today-start-ms';
import { formatCount } from '../../utils/format-text';
import { formatDay, formatDuration, formatWeek } from '../../utils/format-time';
import { DayBar } from './day-bar';

export function WeekChart({ week }: { week: HistoryWeek }): ReactElement {
  const todayStartMs = useTodayStartMs();
  const { days, selectedDayMs, weekOffset } = week;
  const period =
    selectedDayMs === null
      ? formatWeek(week.weekStartMs, weekOffset)
      : formatDay(selectedDayMs, todayStartMs);
  const lockCount = week.dayGroups.flatMap((day) => day.entries).length;
  // The axis spans at least an hour, so that a few minutes do not fill the chart.
  const axisMaxMs = Math.max(millisecondsInHour, ...days.map((day) => day.totalMs));

  return (
    <Column gap="lg" style={styles.chart}>
      <View accessible aria-live="polite">
        <Text variant="caption" color="textMuted">
          {period} · {formatCount(lockCount, 'lock')}
        </Text>
        <Text variant="figure">{formatDuration(week.totalMs)}</Text>
      </View>

      <View style={styles.bars}>
        {days.map((day, weekdayIndex) => (
          <DayBar
            key={weekdayIndex}
            day={day}
            heightRatio={day.totalMs / axisMaxMs}
            isSelected={day.dayStartMs === selectedDayMs}
            isHighlighted={day.dayStartMs === (selectedDayMs ?? todayStartMs)}
            onPress={() => week.toggleDay(day.dayStartMs)}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { paddingBottom: spacing.md },
  bars: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
