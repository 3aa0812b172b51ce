export type ColorScheme = 'light' | 'dark';

export interface AccentColors {
  accent: string;
  accentContainer: string;
  accentText: string;
}

export const DEFAULT_ACCENT: Record<ColorScheme, AccentColors> = {
  light: { accent: '#B5862F', accentContainer: '#F6EBD2', accentText: '#7D5A14' },
  dark: { accent: '#D9B56C', accentContainer: '#2B2718', accentText: '#E7C98A' },
};

function createAccent(accent: string, accentContainer: string, accentText: string): AccentColors {
  return { accent, accentContainer, accentText };
}

export const ACCENTS = {
  gold: DEFAULT_ACCENT,
  copper: {
    light: createAccent('#BE6A38', '#FAE6D8', '#8C4318'),
    dark: createAccent('#E39A6B', '#30221A', '#F0B791'),
  },
  ruby: {
    light: createAccent('#B8404E', '#FAE3E3', '#952534'),
    dark: createAccent('#E9808A', '#321C1F', '#F5AAB0'),
  },
  rose: {
    light: createAccent('#C25C8A', '#FAE4EC', '#96305F'),
    dark: createAccent('#E996BA', '#301E27', '#F4B6D1'),
  },
  violet: {
    light: createAccent('#8760BE', '#EEE6F8', '#643C9C'),
    dark: createAccent('#B99BE8', '#262137', '#D0BAF4'),
  },
  indigo: {
    light: createAccent('#5567BE', '#E5E8F8', '#3A4A9E'),
    dark: createAccent('#96A5EE', '#1C233A', '#B7C1F6'),
  },
  azure: {
    light: createAccent('#2D82BC', '#DEEDF7', '#175C8C'),
    dark: createAccent('#74B9E8', '#142836', '#A0D0F2'),
  },
  turquoise: {
    light: createAccent('#1B8F93', '#D9F0EE', '#0B6468'),
    dark: createAccent('#5CCBCE', '#112D2E', '#8EDEDF'),
  },
  olive: {
    light: createAccent('#788A2E', '#EBEFD5', '#515F14'),
    dark: createAccent('#B4C46E', '#232A17', '#CBD892'),
  },
  slate: {
    light: createAccent('#6B7886', '#E7EAEC', '#46525F'),
    dark: createAccent('#A8B5C2', '#21292D', '#C6D0DA'),
  },
};

/** For content over a sky or the highlight gradient, which are dark in both schemes. */
const ARTWORK_COLORS = {
  onArtwork: '#FFFFFF',
  onArtworkSecondary: '#E4EFEA',
  onArtworkAccent: '#EFD496',
  artworkOverlay: '#FFFFFF24',
  artworkPanel: '#07100EE6',
  scrim: '#050A0899',
} as const;

export const BASE_COLORS = {
  light: {
    ...ARTWORK_COLORS,
    background: '#FAF6EE',
    surface: '#FFFFFF',
    surfaceVariant: '#F0EADC',
    border: '#E6DFCF',
    outline: '#8A918A',
    text: '#18241F',
    textSecondary: '#5C6862',
    primary: '#0F5C4B',
    onPrimary: '#FFFFFF',
    primaryContainer: '#E1EEE7',
    error: '#B3392B',
    errorContainer: '#FBE9E4',
  },
  dark: {
    ...ARTWORK_COLORS,
    background: '#0C1412',
    surface: '#16211E',
    surfaceVariant: '#111A18',
    border: '#25332F',
    outline: '#66756F',
    text: '#EEF0E8',
    textSecondary: '#9CAAA3',
    primary: '#6FCBAE',
    onPrimary: '#06231B',
    primaryContainer: '#15302A',
    error: '#F0917F',
    errorContainer: '#331B17',
  },
} as const;

export type ColorName = keyof (typeof BASE_COLORS)['light'] | keyof AccentColors;
export type Colors = Record<ColorName, string>;

/** Replaces colors of the light scheme in the Quran reader. */
export const SEPIA_COLORS = {
  background: '#F1E4C8',
  surface: '#F9F0DC',
  surfaceVariant: '#E8D9B8',
  border: '#DBC9A2',
  text: '#33261A',
  textSecondary: '#65543E',
  primaryContainer: '#DBDDBC',
  accent: '#9F7222',
  accentContainer: '#E8D2A2',
  accentText: '#6E4C0E',
} satisfies Partial<Colors>;

export const HIGHLIGHT_GRADIENT = ['#0C4337', '#146652'] as const;

/** The colors at SKY_STOP_OFFSETS, from top to bottom, for each prayer period. */
export const SKY_GRADIENTS = {
  fajr: ['#1B2550', '#53487F', '#E3A08C'],
  sunrise: ['#1F5C8F', '#3A78A6', '#F5D9A8'],
  dhuhr: ['#155A96', '#2A74AE', '#A9D6EA'],
  asr: ['#1D4E6B', '#8A6468', '#F2B067'],
  maghrib: ['#2A2152', '#84406A', '#EE8A5B'],
  isha: ['#070D1F', '#111F40', '#27446B'],
} as const;

/** The sky of Maghrib without its horizon color, on which white text has too little contrast. */
export const DUSK_GRADIENT = SKY_GRADIENTS.maghrib.slice(0, 2);

export const SKY_STOP_OFFSETS = [0, 0.62, 1] as const;
export const SUN_COLOR = '#FFE6B0';

export type SkyName = keyof typeof SKY_GRADIENTS;
