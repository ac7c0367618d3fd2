import type { MantineColorsTuple } from '@mantine/core';

export const TONES = ['primary', 'success', 'warning', 'error', 'neutral'] as const;

/** A semantic colour, accepted by the `color` prop of every Mantine component. */
export type Tone = (typeof TONES)[number];

export interface Palette {
  background: string;
  surface: string;
  border: string;
  text: string;
  textMuted: string;
  onPrimary: string;
  primaryMuted: string;
  tones: Record<Tone, { foreground: string; background: string }>;
}

export const lightPalette: Palette = {
  background: '#FCF9F8',
  surface: '#FFFFFF',
  border: '#EEE5E3',
  text: '#1F1414',
  textMuted: '#6E605E',
  onPrimary: '#FFFFFF',
  primaryMuted: '#EBCBC5',
  tones: {
    primary: { foreground: '#5D0201', background: '#FBF1EF' },
    success: { foreground: '#047857', background: '#ECFDF5' },
    warning: { foreground: '#9A5B00', background: '#FFF6E5' },
    error: { foreground: '#C62828', background: '#FEF2F2' },
    neutral: { foreground: '#6E605E', background: '#F3EEED' },
  },
};

export const darkPalette: Palette = {
  background: '#130C0C',
  surface: '#1F1515',
  border: '#342625',
  text: '#FAF3F1',
  textMuted: '#B7A6A3',
  onPrimary: '#3B0100',
  primaryMuted: '#5A3532',
  tones: {
    primary: { foreground: '#FFB4A6', background: '#2C1B1A' },
    success: { foreground: '#5EE0AE', background: '#10281F' },
    warning: { foreground: '#FBBF55', background: '#30230C' },
    error: { foreground: '#FF8A80', background: '#361514' },
    neutral: { foreground: '#B7A6A3', background: '#2E2322' },
  },
};

/** Colours that are the same in both colour schemes. */
export const fixedColors = {
  lockedGradient: 'linear-gradient(165deg, #7A0F0B, #5D0201 45%, #2E0100)',
  lockedTextMuted: '#EBC5BF',
  lockedPrimary: '#FFD9D1',
  lockedSurface: 'rgb(255 255 255 / 11%)',
  attention: '#F59E0B',
};

// Mantine takes borders, hover states and input backgrounds from its gray and dark scales.
// prettier-ignore
export const grayScale: MantineColorsTuple = [
  '#FBF6F5', '#F3EEED', '#EEE5E3', '#EEE5E3', '#E0D3D0',
  '#B7A6A3', '#6E605E', '#574A48', '#342625', '#1F1414',
];

// prettier-ignore
export const darkScale: MantineColorsTuple = [
  '#FAF3F1', '#D9CBC8', '#B7A6A3', '#8A7976', '#423130',
  '#342625', '#271B1A', '#1F1515', '#181010', '#130C0C',
];
