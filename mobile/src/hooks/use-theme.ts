import { use } from 'react';

import type { Theme } from '../config/theme';
import { ThemeContext } from '../providers/theme-context';

export function useTheme(): Theme {
  return use(ThemeContext);
}
