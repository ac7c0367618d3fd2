import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon } from '../ui/icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  if (isSelected) return <Icon name="check" size={28} variant="Bold" />;
  return <View style={[styles.emptyMark, { borderColor: colors.inputBorder }]} />;
}

const styles = StyleSheet.create({
  emptyMark: { width: 24, height: 24, margin: 2, borderWidth: 1.5, borderRadius: radii.pill },
});
