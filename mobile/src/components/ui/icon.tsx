import type { IconProps as IconsaxProps } from 'iconsax-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';
import { iconComponents } from './icon-components';

export type IconName = keyof typeof iconComponents;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
  variant?: IconsaxProps['variant'];
}

/** Decorative: the text or control beside it carries the accessible name. */
export function Icon({ name, color = 'primary', size = 22, variant }: IconProps): ReactElement {
  const { colors } = useTheme();
  const IconComponent = iconComponents[name];
  return (
    <View aria-hidden>
      <IconComponent color={colors[color]} size={size} variant={variant} />
    </View>
  );
}
