/** `portrait` and `square` lie under cards; `light` and `dark` are the wallpapers of each color scheme. */
type BackgroundVariants = Record<'portrait' | 'square' | 'light' | 'dark', number>;

/** `npm run draw:artwork` writes these files. */
export const BACKGROUND_IMAGES = {
  mihrab: {
    portrait: require('../../../assets/backgrounds/mihrab-portrait.webp'),
    square: require('../../../assets/backgrounds/mihrab-square.webp'),
    light: require('../../../assets/backgrounds/mihrab-light.webp'),
    dark: require('../../../assets/backgrounds/mihrab-dark.webp'),
  },
  lanterns: {
    portrait: require('../../../assets/backgrounds/lanterns-portrait.webp'),
    square: require('../../../assets/backgrounds/lanterns-square.webp'),
    light: require('../../../assets/backgrounds/lanterns-light.webp'),
    dark: require('../../../assets/backgrounds/lanterns-dark.webp'),
  },
  dawn: {
    portrait: require('../../../assets/backgrounds/dawn-portrait.webp'),
    square: require('../../../assets/backgrounds/dawn-square.webp'),
    light: require('../../../assets/backgrounds/dawn-light.webp'),
    dark: require('../../../assets/backgrounds/dawn-dark.webp'),
  },
  dunes: {
    portrait: require('../../../assets/backgrounds/dunes-portrait.webp'),
    square: require('../../../assets/backgrounds/dunes-square.webp'),
    light: require('../../../assets/backgrounds/dunes-light.webp'),
    dark: require('../../../assets/backgrounds/dunes-dark.webp'),
  },
  rosette: {
    portrait: require('../../../assets/backgrounds/rosette-portrait.webp'),
    square: require('../../../assets/backgrounds/rosette-square.webp'),
    light: require('../../../assets/backgrounds/rosette-light.webp'),
    dark: require('../../../assets/backgrounds/rosette-dark.webp'),
  },
  zellige: {
    portrait: require('../../../assets/backgrounds/zellige-portrait.webp'),
    square: require('../../../assets/backgrounds/zellige-square.webp'),
    light: require('../../../assets/backgrounds/zellige-light.webp'),
    dark: require('../../../assets/backgrounds/zellige-dark.webp'),
  },
  crescent: {
    portrait: require('../../../assets/backgrounds/crescent-portrait.webp'),
    square: require('../../../assets/backgrounds/crescent-square.webp'),
    light: require('../../../assets/backgrounds/crescent-light.webp'),
    dark: require('../../../assets/backgrounds/crescent-dark.webp'),
  },
  oasis: {
    portrait: require('../../../assets/backgrounds/oasis-portrait.webp'),
    square: require('../../../assets/backgrounds/oasis-square.webp'),
    light: require('../../../assets/backgrounds/oasis-light.webp'),
    dark: require('../../../assets/backgrounds/oasis-dark.webp'),
  },
  manuscript: {
    portrait: require('../../../assets/backgrounds/manuscript-portrait.webp'),
    square: require('../../../assets/backgrounds/manuscript-square.webp'),
    light: require('../../../assets/backgrounds/manuscript-light.webp'),
    dark: require('../../../assets/backgrounds/manuscript-dark.webp'),
  },
  courtyard: {
    portrait: require('../../../assets/backgrounds/courtyard-portrait.webp'),
    square: require('../../../assets/backgrounds/courtyard-square.webp'),
    light: require('../../../assets/backgrounds/courtyard-light.webp'),
    dark: require('../../../assets/backgrounds/courtyard-dark.webp'),
  },
  mountains: {
    portrait: require('../../../assets/backgrounds/mountains-portrait.webp'),
    square: require('../../../assets/backgrounds/mountains-square.webp'),
    light: require('../../../assets/backgrounds/mountains-light.webp'),
    dark: require('../../../assets/backgrounds/mountains-dark.webp'),
  },
  starlight: {
    portrait: require('../../../assets/backgrounds/starlight-portrait.webp'),
    square: require('../../../assets/backgrounds/starlight-square.webp'),
    light: require('../../../assets/backgrounds/starlight-light.webp'),
    dark: require('../../../assets/backgrounds/starlight-dark.webp'),
  },
  lattice: {
    portrait: require('../../../assets/backgrounds/lattice-portrait.webp'),
    square: require('../../../assets/backgrounds/lattice-square.webp'),
    light: require('../../../assets/backgrounds/lattice-light.webp'),
    dark: require('../../../assets/backgrounds/lattice-dark.webp'),
  },
  sea: {
    portrait: require('../../../assets/backgrounds/sea-portrait.webp'),
    square: require('../../../assets/backgrounds/sea-square.webp'),
    light: require('../../../assets/backgrounds/sea-light.webp'),
    dark: require('../../../assets/backgrounds/sea-dark.webp'),
  },
} satisfies Record<string, BackgroundVariants>;
