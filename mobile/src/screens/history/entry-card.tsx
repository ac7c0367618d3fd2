import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconRow } from '../../components/common/icon-row';
import { Badge } from '../../components/ui/badge';
import { Card } from '../../components/ui/card';
import { Row } from '../../components/ui/stack';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { endReasonStyles } from '../../config/lock-labels';
import { getDurationMs, type HistoryEntry } from '../../domain/history';
import { useFormatTime } from '../../hooks/use-format-time';
import { formatDuration } from '../../utils/format-time';
import { getEntryFlags } from './entry-flags';

interface EntryCardProps {
  entry: HistoryEntry;
  onPress: () => void;
}

export function EntryCard({ entry, onPress }: EntryCardProps): ReactElement {
  const formatTime = useFormatTime();
  const { icon, label, tone } = endReasonStyles[entry.endReason];
  const flags = getEntryFlags(entry);
  return (
    <Touchable onPress={onPress}>
      <Card>
        <IconRow
          icon={icon}
          tone={tone}
          title={entry.blockLabel}
          description={`${formatTime(entry.startedAtMs)} – ${formatTime(entry.endedAtMs)}`}
          trailing={
            <View style={styles.outcome}>
              <Text weight="bold">{formatDuration(getDurationMs(entry))}</Text>
              <Badge label={label} tone={tone} />
            </View>
          }
        />
        {flags.length > 0 && (
          <Row gap="xs" style={styles.flags}>
            {flags.map((flag) => (
              <Badge key={flag.label} label={flag.label} icon={flag.icon} tone={flag.tone} />
            ))}
          </Row>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The margin keeps it at the right edge when large text wraps it onto its own line.
  outcome: { alignItems: 'flex-end', gap: 2, marginLeft: 'auto' },
  flags: { flexWrap: 'wrap' },
});
