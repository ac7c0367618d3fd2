import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { LaunchableApp } from '../../adapters/lock-module';
import { SelectionMark } from '../../components/common/selection-mark';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { radii, sizes, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';

interface EssentialAppRowProps {
  app: LaunchableApp;
  isSelected: boolean;
  isLimitReached: boolean;
  onToggle: () => void;
}

export function EssentialAppRow({
  app,
  isSelected,
  isLimitReached,
  onToggle,
}: EssentialAppRowProps): ReactElement {
  const { colors } = useTheme();
  const isDisabled = isLimitReached && !isSelected;
  return (
    <Touchable
      role="checkbox"
      aria-label={app.label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onToggle}
      style={[styles.row, { borderColor: colors.border }, isDisabled && styles.disabled]}
    >
      <Image source={{ uri: app.iconUri }} style={styles.icon} />
      <Text weight="semibold" style={styles.label}>
        {app.label}
      </Text>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
  },
  disabled: { opacity: 0.45 },
  icon: { width: sizes.iconChip, height: sizes.iconChip, borderRadius: radii.chip },
  label: { flex: 1 },
});
