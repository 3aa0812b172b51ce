/** `portrait` and `square` lie under cards; `light` and `dark` are the wallpapers of each color scheme. */
type BackgroundVariants = Record<'portrait' | 'square' | 'light' | 'dark', number> & { baseColor: string };

/** `npm run draw:artwork` writes these files. */
export const BACKGROUND_IMAGES = {
  mihrab: {
    baseColor: '#08332A',
    portrait: require('../../../assets/backgrounds/mihrab-portrait.webp'),
    square: require('../../../assets/backgrounds/mihrab-square.webp'),
    light: require('../../../assets/backgrounds/mihrab-light.webp'),
    dark: require('../../../assets/backgrounds/mihrab-dark.webp'),
  },
  lanterns: {
    baseColor: '#0F173A',
    portrait: require('../../../assets/backgrounds/lanterns-portrait.webp'),
    square: require('../../../assets/backgrounds/lanterns-square.webp'),
    light: require('../../../assets/backgrounds/lanterns-light.webp'),
    dark: require('../../../assets/backgrounds/lanterns-dark.webp'),
  },
  dawn: {
    baseColor: '#22265A',
    portrait: require('../../../assets/backgrounds/dawn-portrait.webp'),
    square: require('../../../assets/backgrounds/dawn-square.webp'),
    light: require('../../../assets/backgrounds/dawn-light.webp'),
    dark: require('../../../assets/backgrounds/dawn-dark.webp'),
  },
  dunes: {
    baseColor: '#3A1C46',
    portrait: require('../../../assets/backgrounds/dunes-portrait.webp'),
    square: require('../../../assets/backgrounds/dunes-square.webp'),
    light: require('../../../assets/backgrounds/dunes-light.webp'),
    dark: require('../../../assets/backgrounds/dunes-dark.webp'),
  },
  rosette: {
    baseColor: '#0C1C4C',
    portrait: require('../../../assets/backgrounds/rosette-portrait.webp'),
    square: require('../../../assets/backgrounds/rosette-square.webp'),
    light: require('../../../assets/backgrounds/rosette-light.webp'),
    dark: require('../../../assets/backgrounds/rosette-dark.webp'),
  },
  zellige: {
    baseColor: '#082C38',
    portrait: require('../../../assets/backgrounds/zellige-portrait.webp'),
    square: require('../../../assets/backgrounds/zellige-square.webp'),
    light: require('../../../assets/backgrounds/zellige-light.webp'),
    dark: require('../../../assets/backgrounds/zellige-dark.webp'),
  },
  crescent: {
    baseColor: '#2A1138',
    portrait: require('../../../assets/backgrounds/crescent-portrait.webp'),
    square: require('../../../assets/backgrounds/crescent-square.webp'),
    light: require('../../../assets/backgrounds/crescent-light.webp'),
    dark: require('../../../assets/backgrounds/crescent-dark.webp'),
  },
  oasis: {
    baseColor: '#09303C',
    portrait: require('../../../assets/backgrounds/oasis-portrait.webp'),
    square: require('../../../assets/backgrounds/oasis-square.webp'),
    light: require('../../../assets/backgrounds/oasis-light.webp'),
    dark: require('../../../assets/backgrounds/oasis-dark.webp'),
  },
  manuscript: {
    baseColor: '#3E0D1A',
    portrait: require('../../../assets/backgrounds/manuscript-portrait.webp'),
    square: require('../../../assets/backgrounds/manuscript-square.webp'),
    light: require('../../../assets/backgrounds/manuscript-light.webp'),
    dark: require('../../../assets/backgrounds/manuscript-dark.webp'),
  },
  courtyard: {
    baseColor: '#101C42',
    portrait: require('../../../assets/backgrounds/courtyard-portrait.webp'),
    square: require('../../../assets/backgrounds/courtyard-square.webp'),
    light: require('../../../assets/backgrounds/courtyard-light.webp'),
    dark: require('../../../assets/backgrounds/courtyard-dark.webp'),
  },
  mountains: {
    baseColor: '#112E4C',
    portrait: require('../../../assets/backgrounds/mountains-portrait.webp'),
    square: require('../../../assets/backgrounds/mountains-square.webp'),
    light: require('../../../assets/backgrounds/mountains-light.webp'),
    dark: require('../../../assets/backgrounds/mountains-dark.webp'),
  },
  starlight: {
    baseColor: '#0A1330',
    portrait: require('../../../assets/backgrounds/starlight-portrait.webp'),
    square: require('../../../assets/backgrounds/starlight-square.webp'),
    light: require('../../../assets/backgrounds/starlight-light.webp'),
    dark: require('../../../assets/backgrounds/starlight-dark.webp'),
  },
  lattice: {
    baseColor: '#151413',
    portrait: require('../../../assets/backgrounds/lattice-portrait.webp'),
    square: require('../../../assets/backgrounds/lattice-square.webp'),
    light: require('../../../assets/backgrounds/lattice-light.webp'),
    dark: require('../../../assets/backgrounds/lattice-dark.webp'),
  },
  sea: {
    baseColor: '#062638',
    portrait: require('../../../assets/backgrounds/sea-portrait.webp'),
    square: require('../../../assets/backgrounds/sea-square.webp'),
    light: require('../../../assets/backgrounds/sea-light.webp'),
    dark: require('../../../assets/backgrounds/sea-dark.webp'),
  },
} satisfies Record<string, BackgroundVariants>;
