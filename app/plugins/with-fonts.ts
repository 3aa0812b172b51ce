import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/** Android, and each of its widgets, takes the family from the file name. */
const FONT_PATHS = [
  require.resolve('@expo-google-fonts/readex-pro/300Light/ReadexPro_300Light.ttf'),
  require.resolve('@expo-google-fonts/readex-pro/400Regular/ReadexPro_400Regular.ttf'),
  require.resolve('@expo-google-fonts/readex-pro/500Medium/ReadexPro_500Medium.ttf'),
  require.resolve('@expo-google-fonts/readex-pro/600SemiBold/ReadexPro_600SemiBold.ttf'),
  require.resolve('@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf'),
  require.resolve('@remembrance/content/fonts/UthmanicHafs.ttf'),
];

/**
 * Embeds the fonts of FONT_FAMILIES on Android, where `useFonts` would copy each to the cache. That fails on full
 * storage, and another font draws the Quran with wrong marks. iOS loads a font in place.
 */
const withFonts: ConfigPlugin = (config) =>
  withPlugins(config, [['expo-font', { android: { fonts: FONT_PATHS } }]]);

export default withFonts;
