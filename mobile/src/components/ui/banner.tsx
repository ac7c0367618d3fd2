import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, spacing, toneColors, type Tone } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface BannerProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function Banner({
  icon,
  title,
  detail,
  tone = 'warning',
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <View accessible role="alert" aria-live="polite" style={styles.message}>
          <Text variant="caption" weight="bold" color={foreground}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color={foreground}>
              {detail}
            </Text>
          )}
        </View>
        {action && (
          <Touchable
            aria-label={action.label}
            disabled={action.isLoading}
            onPress={() => action.onPress()}
            hitSlop={spacing.sm}
          >
            {action.isLoading ? (
              <ActivityIndicator aria-hidden color={colors[foreground]} />
            ) : (
              <Text variant="caption" weight="bold" color={foreground} style={styles.actionLabel}>
                {action.label}
              </Text>
            )}
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.chip,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  message: { flexGrow: 1, flexBasis: '60%', paddingVertical: spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
});
