import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fontFamilies,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight = typography[variant].weight,
  color = 'text',
  align,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize, lineHeight, maxScale } = typography[variant];
  const fontFamily = fontFamilies[weight];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[{ fontFamily, fontSize, lineHeight, color: colors[color], textAlign: align }, style]}
      {...nativeProps}
    />
  );
}
