import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  rem,
  type VariantColorsResolver,
} from '@mantine/core';

import { componentOverrides } from './component-overrides';
import { darkScale, grayScale, lightPalette, TONES } from './palette';

const FONT_FAMILY = 'Quicksand, system-ui, sans-serif';

// Filled colours are pale in the dark scheme, where Mantine's white label would be unreadable.
const resolveVariantColors: VariantColorsResolver = (input) => {
  const colors = defaultVariantColorsResolver(input);
  return input.variant === 'filled' ? { ...colors, color: 'var(--color-on-primary)' } : colors;
};

export const theme = createTheme({
  primaryColor: 'primary',
  black: lightPalette.text,
  colors: {
    gray: grayScale,
    dark: darkScale,
    ...Object.fromEntries(
      TONES.map((tone) => [tone, colorsTuple(lightPalette.tones[tone].foreground)]),
    ),
  },
  variantColorResolver: resolveVariantColors,
  fontFamily: FONT_FAMILY,
  fontWeights: { regular: '500', medium: '600', bold: '700' },
  fontSizes: { xs: rem(12), sm: rem(14), md: rem(16), lg: rem(20), xl: rem(25) },
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: { fontSize: rem(33), lineHeight: '1.15' },
      h2: { fontSize: rem(20), lineHeight: '1.3' },
      h3: { fontSize: rem(16), lineHeight: '1.4' },
    },
  },
  spacing: { xs: rem(8), sm: rem(12), md: rem(16), lg: rem(20), xl: rem(32) },
  radius: { sm: rem(6), md: rem(10), lg: rem(18), xl: rem(30) },
  defaultRadius: 'md',
  shadows: { xs: '0 1px 6px rgb(46 1 0 / 4%)', md: '0 10px 30px rgb(19 12 12 / 14%)' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: componentOverrides,
});
