const lightColors = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceTint: '#FBF1EF',
  surfaceNeutral: '#F3EDEC',
  border: '#EEE5E3',
  inputBorder: '#9C8C89',
  text: '#1F1414',
  textMuted: '#6E605E',
  primary: '#5D0201',
  onPrimary: '#FFFFFF',
  primaryMuted: '#EBCBC5',
  halo: '#C4503F',
  success: '#047857',
  successBackground: '#ECFDF5',
  warning: '#9A5B00',
  warningBackground: '#FFF6E5',
  error: '#C62828',
  errorBackground: '#FEF2F2',
  shadow: 'rgba(46, 1, 0, 0.18)',
};

const lightCubeColors = { top: '#A3261E', left: '#74100C', right: '#4A0100', rings: '#FFE9E4' };
const darkCubeColors = { top: '#FFE9E4', left: '#FFB4A6', right: '#D9796A', rings: '#5D0201' };

export type ColorName = keyof typeof lightColors;

export interface Theme {
  colors: Record<ColorName, string>;
  cubeColors: typeof lightCubeColors;
}

export const lightTheme: Theme = { colors: lightColors, cubeColors: lightCubeColors };

export const darkTheme: Theme = {
  colors: {
    background: '#130C0C',
    surface: '#1F1515',
    surfaceTint: '#2C1B1A',
    surfaceNeutral: '#2B2120',
    border: '#342625',
    inputBorder: '#7A6764',
    text: '#FAF3F1',
    textMuted: '#B7A6A3',
    primary: '#FFB4A6',
    onPrimary: '#3B0100',
    primaryMuted: '#5A3532',
    halo: '#E58B7C',
    success: '#5EE0AE',
    successBackground: '#10281F',
    warning: '#FBBF55',
    warningBackground: '#30230C',
    error: '#FF8A80',
    errorBackground: '#361514',
    shadow: 'rgba(0, 0, 0, 0.5)',
  },
  cubeColors: darkCubeColors,
};

export const lockedGradient = ['#7A0F0B', '#5D0201', '#2E0100'] as const;

/** For content on `lockedGradient`, in both colour schemes. */
export const lockedTheme: Theme = {
  colors: {
    ...lightColors,
    background: '#5D0201',
    surface: 'rgba(255, 255, 255, 0.08)',
    surfaceTint: 'rgba(255, 255, 255, 0.11)',
    surfaceNeutral: 'rgba(255, 255, 255, 0.11)',
    border: 'rgba(255, 255, 255, 0.12)',
    text: '#FFFFFF',
    textMuted: '#EBC5BF',
    primary: '#FFD9D1',
    onPrimary: '#5D0201',
    primaryMuted: 'rgba(255, 217, 209, 0.2)',
    halo: '#FFD9D1',
  },
  cubeColors: darkCubeColors,
};

export type Tone = 'primary' | 'neutral' | 'success' | 'warning' | 'error';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'primary', background: 'surfaceTint' },
  neutral: { foreground: 'textMuted', background: 'surfaceNeutral' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  error: { foreground: 'error', background: 'errorBackground' },
};

export const fontFamilies = {
  medium: 'Quicksand_500Medium',
  semibold: 'Quicksand_600SemiBold',
  bold: 'Quicksand_700Bold',
};

export type FontWeight = keyof typeof fontFamilies;

/** `maxScale` caps the system font scale, so that one word of a large style still fits a line. */
export const typography = {
  figure: { fontSize: 40, lineHeight: 48, weight: 'bold', maxScale: 1.2 },
  display: { fontSize: 33, lineHeight: 41, weight: 'bold', maxScale: 1.3 },
  title: { fontSize: 25, lineHeight: 31, weight: 'bold', maxScale: 1.5 },
  heading: { fontSize: 20, lineHeight: 26, weight: 'bold', maxScale: 1.7 },
  body: { fontSize: 16, lineHeight: 22, weight: 'medium', maxScale: 2 },
  caption: { fontSize: 14, lineHeight: 19, weight: 'medium', maxScale: 2 },
  small: { fontSize: 12, lineHeight: 16, weight: 'medium', maxScale: 2 },
} as const;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };
export const radii = { input: 10, chip: 12, card: 18, sheet: 30, pill: 999 };
export const sizes = { iconChip: 42, touchTarget: 48, button: 56 };
export const durationsMs = { entrance: 420, stagger: 90, lockTransition: 400, pulse: 3000 };
