import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
}

export function Card({ isHighlighted = false, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = isHighlighted ? colors.primary : colors.border;
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
