import { formatSource, GRADE_NAMES, GRADER_NAMES } from '@remembrance/content/adhkar/source-names';
import { getSurah } from '@remembrance/content/quran/surahs';
import type {
  Dhikr,
  DhikrSource,
  GraderId,
  GradingDispute,
  QuranPassage,
} from '@remembrance/content/types/adhkar';

import type { Locale } from '../../i18n/locale';

export function formatPassage(
  { surah, firstAyah, lastAyah }: QuranPassage,
  { t, localize, formatDigits }: Locale,
): string {
  const verses = formatDigits(firstAyah === lastAyah ? firstAyah : `${firstAyah}–${lastAyah}`);
  return t('adhkar.citation.passage', { name: localize(getSurah(surah).name), surah, verses });
}

function formatGradedSource(source: DhikrSource, { t, language, localize, formatDigits }: Locale): string {
  const reference = formatDigits(formatSource(source, language));
  if (source.collection === 'hisn-al-muslim') return reference;
  if (source.grader === source.collection) return t('adhkar.citation.sahihCollection', { reference });
  return t('adhkar.citation.graded', {
    reference,
    grade: localize(GRADE_NAMES[source.grade]),
    grader: localize(GRADER_NAMES[source.grader]),
  });
}

/** Returns the verse reference and every hadith source of `dhikr`, each with its grade and grader. */
function listCitations(dhikr: Dhikr, locale: Locale): string[] {
  return [
    ...(dhikr.kind === 'quran' ? [formatPassage(dhikr.passage, locale)] : []),
    ...dhikr.sources.map((source) => formatGradedSource(source, locale)),
  ];
}

export function formatDispute({ acceptedBy, weakenedBy }: GradingDispute, { t, localize }: Locale): string {
  const formatNames = (graderIds: GraderId[]): string =>
    graderIds.map((id) => localize(GRADER_NAMES[id])).join(t('adhkar.citation.nameSeparator'));
  return t('adhkar.citation.dispute', {
    acceptedBy: formatNames(acceptedBy),
    weakenedBy: formatNames(weakenedBy),
  });
}

/** Returns the sources of `dhikr` for a text or image that leaves the reader, with its dispute if it has one. */
export function formatCitation(dhikr: Dhikr, locale: Locale): string {
  const disputes = dhikr.dispute ? [formatDispute(dhikr.dispute, locale)] : [];
  return locale.formatDetails([...listCitations(dhikr, locale), ...disputes]);
}
