import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { LaunchableApp } from '../../adapters/lock-module';
import { SelectionMark } from '../../components/common/selection-mark';
import { ListRow } from '../../components/ui/list-row';
import { Text } from '../../components/ui/text';
import { radii, sizes } from '../../config/theme';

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
  const isDisabled = isLimitReached && !isSelected;
  return (
    <ListRow
      role="checkbox"
      aria-label={app.label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onToggle}
      style={isDisabled && styles.disabled}
    >
      <Image source={{ uri: app.iconUri }} style={styles.icon} />
      <Text weight="semibold" style={styles.label}>
        {app.label}
      </Text>
      <SelectionMark isSelected={isSelected} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  icon: { width: sizes.iconChip, height: sizes.iconChip, borderRadius: radii.chip },
  label: { flex: 1 },
});
