import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { IconRow } from '../../components/common/icon-row';
import { ScreenList } from '../../components/common/screen-list';
import { SectionTitle } from '../../components/common/section-title';
import { Card } from '../../components/ui/card';
import { spacing } from '../../config/theme';
import type { HistoryDay, HistoryEntry } from '../../domain/history';
import type { HistoryWeek } from '../../hooks/use-history-week';
import { useTodayStartMs } from '../../hooks/use-today-start-ms';
import { formatDay } from '../../utils/format-time';
import { EntryCard } from './entry-card';
import { EntrySheet } from './entry-sheet';
import { WeekChart } from './week-chart';

type ListItem = HistoryDay | HistoryEntry;

function isDayHeader(item: ListItem): item is HistoryDay {
  return 'dayStartMs' in item;
}

interface HistoryListProps {
  week: HistoryWeek;
  refreshControl: ScrollViewProps['refreshControl'];
}

export function HistoryList({ week, refreshControl }: HistoryListProps): ReactElement {
  const todayStartMs = useTodayStartMs();
  const [selectedEntry, setSelectedEntry] = useState<HistoryEntry | null>(null);
  return (
    <>
      <ScreenList
        data={week.dayGroups.flatMap((day): ListItem[] => [day, ...day.entries])}
        keyExtractor={(item) => (isDayHeader(item) ? String(item.dayStartMs) : item.id)}
        getItemType={(item) => (isDayHeader(item) ? 'day' : 'entry')}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {isDayHeader(item) ? (
              <SectionTitle>{formatDay(item.dayStartMs, todayStartMs)}</SectionTitle>
            ) : (
              <EntryCard entry={item} onPress={() => setSelectedEntry(item)} />
            )}
          </View>
        )}
        ListHeaderComponent={<WeekChart week={week} />}
        ListEmptyComponent={
          <Card>
            <IconRow
              icon="clock"
              tone="neutral"
              title={`No locks started this ${week.selectedDayMs === null ? 'week' : 'day'}`}
              description="Choose another day or week."
            />
          </Card>
        }
        refreshControl={refreshControl}
      />
      {selectedEntry && <EntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});
