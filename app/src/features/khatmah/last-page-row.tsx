import { useSetAtom } from 'jotai/react';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { useState, type ReactNode } from 'react';

import { parseIntegerInput } from '../../domain/input/parse-number-input';
import type { KhatmahProgress } from '../../domain/khatmah/khatmah-progress';
import { setLastReadPageAtom } from '../../state/khatmah/khatmah-actions';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { NumberSheet } from '../../ui/sheets/number-sheet';

/** Shows the last page read, and asks for another. */
export function LastPageRow({
  progress: { readPageCount, totalPageCount },
}: {
  progress: KhatmahProgress;
}): ReactNode {
  const { t, formatNumber } = useLocale();
  const setLastReadPage = useSetAtom(setLastReadPageAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={BookOpenIcon}
        title={t('khatmah.lastPage')}
        value={formatNumber(readPageCount)}
        onPress={() => setIsSheetVisible(true)}
      />
      <NumberSheet
        isVisible={isSheetVisible}
        title={t('khatmah.lastPage')}
        label={t('quran.reader.pageNumber')}
        rangeMessage={t('quran.reader.numberRange', { min: 0, max: totalPageCount })}
        submitLabel={t('common.save')}
        min={0}
        max={totalPageCount}
        parseNumber={parseIntegerInput}
        onSubmit={setLastReadPage}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
