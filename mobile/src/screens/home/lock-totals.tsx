import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/card';
import { Icon, type IconName } from '../../components/ui/icon';
import { Row } from '../../components/ui/stack';
import { Text } from '../../components/ui/text';
import { spacing } from '../../config/theme';
import { useLockTotals } from '../../hooks/use-lock-totals';
import { formatDuration } from '../../utils/format-time';

export function LockTotals(): ReactElement {
  const { todayMs, weekMs } = useLockTotals();
  return (
    <Row style={styles.totals}>
      <TotalCard icon="timer" label="Locked today" duration={formatDuration(todayMs)} />
      <TotalCard icon="chart" label="This week" duration={formatDuration(weekMs)} />
    </Row>
  );
}

interface TotalCardProps {
  icon: IconName;
  label: string;
  duration: string;
}

function TotalCard({ icon, label, duration }: TotalCardProps): ReactElement {
  return (
    <Card accessible aria-label={`${label}: ${duration}`} style={styles.card}>
      <Row gap="xs">
        <Icon name={icon} size={16} variant="Bold" />
        <Text variant="caption" color="textMuted" style={styles.label}>
          {label}
        </Text>
      </Row>
      <Text variant="heading">{duration}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: 'stretch' },
  card: { flex: 1, gap: spacing.xs },
  label: { flex: 1 },
});
