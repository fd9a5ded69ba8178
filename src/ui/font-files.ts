import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';

import { FONTS } from './theme';

// The package root would bundle all 14 styles.
export const FONT_FILES = {
  [FONTS.regular]: Figtree_400Regular,
  [FONTS.semibold]: Figtree_600SemiBold,
  [FONTS.bold]: Figtree_700Bold,
};
