export interface MediaName {
  en: string;
  ar: string;
}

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
  name: MediaName;
  /** True for a recording that has the additional phrase of the Fajr adhan. */
  isFajr: boolean;
}

export type RecitationStyle = 'murattal' | 'mujawwad' | 'muallim';

export interface ManifestReciter extends MediaCredit {
  id: string;
  name: MediaName;
  style: RecitationStyle;
}
