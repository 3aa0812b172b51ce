/** The colors that a user can give a dhikr. `strong` has a contrast of 4.5:1 or more with `onPrimary`. */
export const DHIKR_PALETTE = {
  green: { light: { strong: '#2B7230', tint: '#F1F8EE' }, dark: { strong: '#8FD18A', tint: '#172519' } },
  blue: { light: { strong: '#1F5C9E', tint: '#F0F6FC' }, dark: { strong: '#8DBDF0', tint: '#14212C' } },
  purple: { light: { strong: '#65449E', tint: '#F6F2FC' }, dark: { strong: '#C0A8F0', tint: '#1F1C2C' } },
  rose: { light: { strong: '#A3365F', tint: '#FDF2F5' }, dark: { strong: '#F0A0BC', tint: '#291A20' } },
  orange: { light: { strong: '#9E4E12', tint: '#FEF4EA' }, dark: { strong: '#F2B078', tint: '#281E15' } },
} as const;

/** Replaces colors of the dark scheme in the eyes-free reader. */
export const EYES_FREE_COLORS = {
  background: '#040807',
  border: '#1A2320',
  text: '#D8CCAE',
  textSecondary: '#8A9791',
  primary: '#4E9A82',
  accent: '#B08F4F',
  accentText: '#B39A66',
};
