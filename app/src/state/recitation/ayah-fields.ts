import { getSurah } from '@remembrance/content/quran/surahs';

import { parseIntegerInput } from '../../domain/input/parse-number-input';
import type { Passage } from '../../domain/recitation/passage-sequence';
import type { Locale } from '../../i18n/locale';

interface AyahField {
  title: string;
  label: string;
  rangeMessage: string;
  submitLabel: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  parseNumber: (text: string) => number | null;
  onChange: (ayah: number) => void;
}

/** Returns the fields for the first and last verse of `passage`. A value past the other field moves that one too. */
export function listAyahFields(
  { surah, firstAyah, lastAyah }: Passage,
  onChange: (passage: Passage) => void,
  { t, formatNumber }: Locale,
): AyahField[] {
  const range = { min: 1, max: getSurah(surah).verseCount };
  const createField = (
    title: string,
    value: number,
    createPassage: (ayah: number) => Passage,
  ): AyahField => ({
    ...range,
    title,
    value,
    valueText: formatNumber(value),
    label: t('quran.reader.verseNumber'),
    rangeMessage: t('quran.reader.numberRange', range),
    submitLabel: t('common.done'),
    parseNumber: parseIntegerInput,
    onChange: (ayah) => onChange(createPassage(ayah)),
  });
  return [
    createField(t('player.repeat.firstAyah'), firstAyah, (ayah) => ({
      surah,
      firstAyah: ayah,
      lastAyah: Math.max(ayah, lastAyah),
    })),
    createField(t('player.repeat.lastAyah'), lastAyah, (ayah) => ({
      surah,
      firstAyah: Math.min(ayah, firstAyah),
      lastAyah: ayah,
    })),
  ];
}
