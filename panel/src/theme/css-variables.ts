import type { CSSVariablesResolver } from '@mantine/core';

import { darkPalette, fixedColors, lightPalette, type Palette, type Tone, TONES } from './palette';

function getToneVariables(tone: Tone, palette: Palette): [string, string][] {
  const { foreground, background } = palette.tones[tone];
  const prefix = `--mantine-color-${tone}`;
  return [
    [`${prefix}-text`, foreground],
    [`${prefix}-filled`, foreground],
    [`${prefix}-filled-hover`, `color-mix(in srgb, ${foreground} 92%, white)`],
    [`${prefix}-light`, background],
    [`${prefix}-light-hover`, `color-mix(in srgb, ${background} 95%, ${foreground})`],
    [`${prefix}-light-color`, foreground],
    [`${prefix}-outline`, foreground],
    [`${prefix}-outline-hover`, background],
  ];
}

function getPaletteVariables(palette: Palette): Record<string, string> {
  return {
    '--color-background': palette.background,
    '--color-border': palette.border,
    '--color-primary': palette.tones.primary.foreground,
    '--color-primary-muted': palette.primaryMuted,
    '--color-on-primary': palette.onPrimary,
    '--color-surface-tint': palette.tones.primary.background,
    '--mantine-color-body': palette.surface,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.textMuted,
    '--mantine-color-placeholder': palette.textMuted,
    '--mantine-color-anchor': palette.tones.primary.foreground,
    '--mantine-color-error': palette.tones.error.foreground,
    '--mantine-primary-color-contrast': palette.onPrimary,
    ...Object.fromEntries(TONES.flatMap((tone) => getToneVariables(tone, palette))),
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    '--gradient-locked': fixedColors.lockedGradient,
    '--color-locked-text-muted': fixedColors.lockedTextMuted,
    '--color-locked-primary': fixedColors.lockedPrimary,
    '--color-locked-surface': fixedColors.lockedSurface,
    '--color-attention': fixedColors.attention,
    // Printed pages are light in both colour schemes.
    '--color-print-primary': lightPalette.tones.primary.foreground,
    '--color-print-border': lightPalette.primaryMuted,
    '--color-print-text-muted': lightPalette.textMuted,
  },
  light: getPaletteVariables(lightPalette),
  dark: getPaletteVariables(darkPalette),
});
