import type { VerseReference } from '@remembrance/content/types/quran';
import { useSetAtom } from 'jotai/react';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import type { ReactNode } from 'react';

import { toggleBookmarkAtom, useIsBookmarked } from '../../state/quran/bookmarks';
import { formatVerseTitle } from '../../state/quran/format-titles';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';

export function BookmarkButton({ verse }: { verse: VerseReference }): ReactNode {
  const locale = useLocale();
  const isBookmarked = useIsBookmarked(verse);
  const toggleBookmark = useSetAtom(toggleBookmarkAtom);
  return (
    <IconButton
      icon={BookmarkSimpleIcon}
      weight={isBookmarked ? 'fill' : 'regular'}
      color={isBookmarked ? 'accent' : 'text'}
      label={locale.t(isBookmarked ? 'quran.bookmarks.remove' : 'quran.bookmarks.add', {
        verse: formatVerseTitle(locale, verse),
      })}
      onPress={() => toggleBookmark(verse)}
    />
  );
}
