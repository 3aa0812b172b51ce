import {
  createSurahIndex,
  searchSurahs,
  type SurahIndex,
} from '@remembrance/content/quran/search/search-surahs';
import { listSurahs } from '@remembrance/content/quran/surahs';
import type { Surah } from '@remembrance/content/types/quran';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { parseIntegerInput } from '../../domain/input/parse-number-input';
import { useLocale } from '../../state/settings/locale';
import { SearchField } from '../../ui/controls/search-field';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Sheet, type SheetProps } from '../../ui/sheets/sheet';

/** Enough to fill the sheet. The other rows render in a deferred pass. */
const INITIAL_ROW_COUNT = 15;

interface SurahSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  onSelect: (surah: number) => void;
}

function filterSurahs(index: SurahIndex, query: string): readonly Surah[] {
  if (query === '') return listSurahs();
  const surahNumber = parseIntegerInput(query);
  if (surahNumber === null) return searchSurahs(index, query);
  return listSurahs().filter(({ number }) => number === surahNumber);
}

function SurahSearch({ onSelect }: Pick<SurahSheetProps, 'onSelect'>): ReactNode {
  const { t, language, localize, formatDigits } = useLocale();
  const index = useMemo(() => createSurahIndex(language), [language]);
  const [query, setQuery] = useState('');
  const rowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const surahs = filterSurahs(index, query.trim()).slice(0, rowCount);
  return (
    <>
      <SearchField placeholder={t('memorization.searchSurahs')} value={query} onChangeText={setQuery} />
      {surahs.length === 0 ? (
        <EmptyState
          isCompact
          icon={MagnifyingGlassIcon}
          title={t('quran.search.emptyTitle')}
          secondaryAction={{ label: t('quran.search.clear'), onPress: () => setQuery('') }}
        />
      ) : (
        <ListSection>
          {surahs.map(({ number, name }) => (
            <ListRow
              key={number}
              title={localize(name)}
              value={formatDigits(number)}
              hasCaret={false}
              onPress={() => onSelect(number)}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}

export function SurahSheet({ onSelect, ...sheetProps }: SurahSheetProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet {...sheetProps} isFullHeight title={t('memorization.surah')}>
      <SurahSearch onSelect={onSelect} />
    </Sheet>
  );
}
