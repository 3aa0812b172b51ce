import type { LocalizedText } from './language';

export interface MediaCredit {
  /** Who recorded or published the audio. */
  credit: string;
  licence: string;
  /** The web page that states `credit` and `licence`. */
  creditUrl: string;
}

export interface AdhanVoice extends MediaCredit {
  /** Lowercase letters, digits and underscores, so that it fits in an Android resource name. */
  id: string;
  name: LocalizedText;
  /** True for a recording that has the additional phrase of the Fajr adhan. */
  isFajr: boolean;
}

export type RecitationStyle = 'murattal' | 'mujawwad' | 'muallim';

export interface ManifestReciter extends MediaCredit {
  id: string;
  name: LocalizedText;
  style: RecitationStyle;
}
