import type { LocalizedText } from './language';

export const CARD_KINDS = ['verse', 'dhikr', 'dua', 'status'] as const;

export type CardKind = (typeof CARD_KINDS)[number];

export interface VerseCard {
  kind: 'verse';
  surah: number;
  ayah: number;
}

/** An entry of the adhkar catalog in its original wording, whatever the user has edited or deleted. */
export interface CatalogCard {
  kind: 'dhikr' | 'dua';
  catalogId: string;
}

export interface TextCard {
  kind: 'dhikr' | 'dua' | 'status';
  /** In Arabic. */
  text: string;
  /** In English. */
  translation?: string;
  source?: LocalizedText;
}

export type Card = (VerseCard | CatalogCard | TextCard) & {
  /** The media key of a background that came with the card in a feed. */
  imageKey?: string;
};
