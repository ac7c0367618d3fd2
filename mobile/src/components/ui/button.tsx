import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing, type ColorName } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'filled' | 'destructive' | 'outline' | 'text';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  outline?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  filled: { content: 'onPrimary', fill: 'primary' },
  destructive: { content: 'onPrimary', fill: 'error' },
  outline: { content: 'primary', outline: 'primary' },
  text: { content: 'primary' },
};
const DISABLED_COLORS: ButtonColors = { content: 'textMuted', fill: 'surfaceNeutral' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = variant === 'text',
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, outline } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.fullHeight,
        fill && { backgroundColor: colors[fill] },
        outline && { borderWidth: 1, borderColor: colors[outline] },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} color={content} />}
      <Text weight="bold" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  fullHeight: { minHeight: sizes.button },
  label: { flexShrink: 1 },
});
