import type { ImageFormat } from '../../domain/cards/card-settings';
import { paginateSegments } from '../../domain/cards/paginate-segments';
import type { Locale } from '../../i18n/locale';
import type { CardDescription } from './describe-card';

/** At these weighted lengths, the Arabic of an image is about 50 pixels high. */
const MAX_IMAGE_LENGTHS: Record<ImageFormat, number> = { square: 500, story: 850 };

/** Returns the content of each image that it takes to show `description` at a readable size. */
export function describeImages(
  description: CardDescription,
  { format, showsMeaning }: { format: ImageFormat; showsMeaning: boolean },
  { t, formatDetails }: Locale,
): CardDescription[] {
  const segments = description.segments.map((segment) =>
    showsMeaning ? segment : { ...segment, meaning: '' },
  );
  const pages = paginateSegments(segments, MAX_IMAGE_LENGTHS[format]);
  if (pages.length === 1) return [description];
  return pages.map((page, index) => {
    const joinTexts = (field: 'text' | 'meaning'): string =>
      page
        .map((segment) => segment[field])
        .join(' ')
        .trim();
    const position = t('cards.position', { cardNumber: index + 1, cardCount: pages.length });
    return {
      ...description,
      segments: page,
      text: joinTexts('text'),
      meaning: joinTexts('meaning') || null,
      citation: description.citation === null ? position : formatDetails([description.citation, position]),
    };
  });
}
