import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';
import { Touchable, type TouchableProps } from './touchable';

/** A pressable row above a hairline. */
export function ListRow({ style, ...touchableProps }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.row, { borderColor: colors.border }, style]} {...touchableProps} />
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
});
