import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';

import { fontFamilies } from './theme';

export const fontSources = {
  [fontFamilies.medium]: Quicksand_500Medium,
  [fontFamilies.semibold]: Quicksand_600SemiBold,
  [fontFamilies.bold]: Quicksand_700Bold,
};
