import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/ui/badge';
import { Icon, type IconName } from '../../components/ui/icon';
import { ListRow } from '../../components/ui/list-row';
import { Row } from '../../components/ui/stack';
import { Text } from '../../components/ui/text';
import { spacing, toneColors, type Tone } from '../../config/theme';

export interface SettingsRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  value?: string;
  /** Shows `value` as a badge. */
  valueTone?: Tone;
  isDisabled?: boolean;
}

export function SettingsRow({
  icon,
  label,
  onPress,
  tone = 'primary',
  value,
  valueTone,
  isDisabled = false,
}: SettingsRowProps): ReactElement {
  const color = toneColors[isDisabled ? 'neutral' : tone].foreground;
  return (
    <ListRow
      aria-label={value ? `${label}, ${value}` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color={color} variant="Bold" />
      <Row gap="xs" style={styles.content}>
        <Text weight="semibold" color={color === 'primary' ? 'text' : color} style={styles.label}>
          {label}
        </Text>
        {value !== undefined && valueTone && <Badge label={value} tone={valueTone} />}
        {value !== undefined && !valueTone && (
          <Text variant="caption" color="textMuted">
            {value}
          </Text>
        )}
      </Row>
      {!isDisabled && <Icon name="forward" color="textMuted" size={16} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs, paddingVertical: spacing.lg },
  content: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
