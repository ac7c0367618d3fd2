import { createContext } from 'react';

import { lightTheme, type Theme } from '../config/theme';

export const ThemeContext = createContext<Theme>(lightTheme);
