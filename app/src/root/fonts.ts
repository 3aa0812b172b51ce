import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { ReadexPro_300Light } from '@expo-google-fonts/readex-pro/300Light';
import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import uthmanicHafs from '@remembrance/content/fonts/uthmanic-hafs.ttf';

import { FONT_FAMILIES } from '../ui/tokens/typography';

export const FONT_SOURCES = {
  [FONT_FAMILIES.light]: ReadexPro_300Light,
  [FONT_FAMILIES.regular]: ReadexPro_400Regular,
  [FONT_FAMILIES.medium]: ReadexPro_500Medium,
  [FONT_FAMILIES.semibold]: ReadexPro_600SemiBold,
  [FONT_FAMILIES.amiri]: Amiri_400Regular,
  [FONT_FAMILIES.quran]: uthmanicHafs,
};
