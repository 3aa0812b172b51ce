import * as v from 'valibot';

export const ACCENT_IDS = [
  'gold',
  'copper',
  'ruby',
  'rose',
  'violet',
  'indigo',
  'azure',
  'turquoise',
  'olive',
  'slate',
] as const;

export const BACKGROUND_IDS = [
  'mihrab',
  'lanterns',
  'dawn',
  'dunes',
  'rosette',
  'zellige',
  'crescent',
  'oasis',
  'manuscript',
  'courtyard',
  'mountains',
  'starlight',
  'lattice',
  'sea',
] as const;

export const DEFAULT_APP_ICON_ID = 'emerald';
export const APP_ICON_IDS = [DEFAULT_APP_ICON_ID, 'night', 'ivory', 'dusk'] as const;

export type AccentId = (typeof ACCENT_IDS)[number];
export type BackgroundId = (typeof BACKGROUND_IDS)[number];
export type AppIconId = (typeof APP_ICON_IDS)[number];

/** The name of each icon in the native projects. The default icon has none. */
export const NATIVE_ICON_NAMES = {
  emerald: null,
  night: 'Night',
  ivory: 'Ivory',
  dusk: 'Dusk',
} as const satisfies Record<AppIconId, string | null>;

export const appearanceSchema = v.object({
  accentId: v.picklist(ACCENT_IDS),
  /** "photo" is the photo on this phone, whose file is in no backup. */
  backgroundId: v.picklist(['none', 'photo', ...BACKGROUND_IDS]),
  iconId: v.picklist(APP_ICON_IDS),
});

export type Appearance = v.InferOutput<typeof appearanceSchema>;

export const DEFAULT_APPEARANCE: Appearance = {
  accentId: 'gold',
  backgroundId: 'none',
  iconId: DEFAULT_APP_ICON_ID,
};
