import { CommonActions } from '@react-navigation/native';
import { getCategoryTitle } from '@remembrance/content/adhkar/localized-texts';
import { getSurah } from '@remembrance/content/quran/surahs';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import type { ReactNode } from 'react';

import { truncateText } from '../../domain/adhkar/truncate-text';
import { useRootNavigation, type StackRoutes } from '../../routes/root-routes';
import { findTitle, getDhikrAtom, getPlainText } from '../../state/adhkar/resolved-adhkar';
import { formatSurahDetails, formatVerseTitle } from '../../state/quran/format-titles';
import { recordResultAtom, type SearchTarget } from '../../state/search/recent-results';
import { SCREEN_TITLE_KEYS, type ScreenName } from '../../state/search/searched-screens';
import { useLocale } from '../../state/settings/locale';
import { CATEGORY_ICONS } from '../../ui/icons/category-icons';
import { ListRow } from '../../ui/lists/list-row';
import type { RowContentProps } from '../../ui/lists/row-content';
import { SCREEN_ICONS } from './search-icons';

const MAX_EXCERPT_LENGTH = 48;

function RecordedRow({
  target,
  onOpen,
  ...content
}: RowContentProps & { target: SearchTarget; onOpen: () => void }): ReactNode {
  const recordResult = useSetAtom(recordResultAtom);
  const openTarget = (): void => {
    onOpen();
    recordResult(target);
  };
  return <ListRow {...content} onPress={openTarget} />;
}

function DhikrRow({ dhikrId }: { dhikrId: string }): ReactNode {
  const { language } = useLocale();
  const { navigate } = useRootNavigation();
  const dhikr = useAtomValue(getDhikrAtom(dhikrId));
  if (dhikr === null) return null;
  const { categoryId } = dhikr;
  return (
    <RecordedRow
      target={{ kind: 'dhikr', id: dhikrId }}
      icon={CATEGORY_ICONS[categoryId]}
      title={findTitle(dhikr, language) ?? truncateText(getPlainText(dhikr), MAX_EXCERPT_LENGTH)}
      subtitle={getCategoryTitle(categoryId, language)}
      onOpen={() => navigate('AdhkarCategory', { categoryId, dhikrId })}
    />
  );
}

/** A row that opens `target` and records it as a recent result. `subtitle` is for a screen. */
export function TargetRow({ target, subtitle }: { target: SearchTarget; subtitle?: string }): ReactNode {
  const locale = useLocale();
  const { t, localize } = locale;
  const { navigate, dispatch } = useRootNavigation();
  // The overloads of `navigate` do not accept a union of this many names.
  const openScreen = (name: ScreenName): void =>
    name === 'Prayer' || name === 'Quran'
      ? navigate('Tabs', { screen: name }, { pop: true })
      : dispatch(CommonActions.navigate(name satisfies keyof StackRoutes));
  switch (target.kind) {
    case 'dhikr':
      return <DhikrRow dhikrId={target.id} />;
    case 'screen':
      return (
        <RecordedRow
          target={target}
          icon={SCREEN_ICONS[target.name]}
          title={t(SCREEN_TITLE_KEYS[target.name])}
          subtitle={subtitle}
          onOpen={() => openScreen(target.name)}
        />
      );
    case 'category':
      return (
        <RecordedRow
          target={target}
          icon={CATEGORY_ICONS[target.id]}
          title={getCategoryTitle(target.id, locale.language)}
          onOpen={() => navigate('AdhkarCategory', { categoryId: target.id })}
        />
      );
    case 'surah':
      return (
        <RecordedRow
          target={target}
          icon={BookOpenIcon}
          title={t('quran.surahTitle', { name: localize(getSurah(target.surah).name) })}
          subtitle={formatSurahDetails(locale, getSurah(target.surah))}
          onOpen={() => navigate('QuranReader', { surah: target.surah })}
        />
      );
    case 'verse':
      return (
        <RecordedRow
          target={target}
          icon={BookOpenIcon}
          title={formatVerseTitle(locale, target.verse)}
          onOpen={() => navigate('QuranReader', target.verse)}
        />
      );
  }
}
