import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, toneColors, type Tone } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';

interface IconChipProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconChip({ icon, tone = 'primary', isLarge = false }: IconChipProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.chip, isLarge && styles.large, { backgroundColor: colors[background] }]}>
      <Icon
        name={icon}
        color={foreground}
        size={isLarge ? 34 : 22}
        variant={isLarge ? 'Bold' : 'Linear'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: sizes.iconChip,
    height: sizes.iconChip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
  large: { width: 68, height: 68, alignSelf: 'center', borderRadius: radii.card },
});
