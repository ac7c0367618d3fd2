import type { CSSProperties } from 'react';

import { fontFamilies, lockedGradient, type Theme } from '../../../mobile/src/config/theme';
import { SAFE_AREA_INSETS } from '../phone/preview-phone';

/** Exposes the app's theme to the style sheets: `colors.textMuted` becomes `--textMuted`. */
export function buildThemeVariables({ colors }: Theme): CSSProperties {
  const variables = {
    ...colors,
    lockedGradient: `linear-gradient(${lockedGradient.join(', ')})`,
    mediumFont: `${fontFamilies.medium}, sans-serif`,
    boldFont: `${fontFamilies.bold}, sans-serif`,
    topInset: `${SAFE_AREA_INSETS.top}px`,
    bottomInset: `${SAFE_AREA_INSETS.bottom}px`,
  };
  return Object.fromEntries(Object.entries(variables).map(([name, value]) => [`--${name}`, value]));
}
