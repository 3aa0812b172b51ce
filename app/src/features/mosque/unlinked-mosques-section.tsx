import { useAtomValue, useSetAtom } from 'jotai/react';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import type { ReactNode } from 'react';

import { getDateRange } from '../../domain/mosque/stored-timetable';
import { CONGREGATION_NAMES } from '../../domain/prayer/jumuah';
import { linkMosqueAtom, unlinkedMosquesAtom } from '../../state/mosque/unlinked-mosques';
import { formatSalahName } from '../../state/prayer/format-prayer-name';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { formatDateRange } from './format-date-range';

/** Offers the restored mosques whose place is unknown for the current place. */
export function UnlinkedMosquesSection(): ReactNode {
  const locale = useLocale();
  const { t, formatDetails } = locale;
  const unlinkedMosques = useAtomValue(unlinkedMosquesAtom);
  const linkMosque = useSetAtom(linkMosqueAtom);
  if (unlinkedMosques.length === 0) return null;
  return (
    <ListSection title={t('myMosque.unlinked.title')} footer={t('myMosque.unlinked.hint')}>
      {unlinkedMosques.map((unlinkedMosque) => {
        const { timetable, iqamahRules } = unlinkedMosque.mosque;
        const range = getDateRange(timetable);
        const names = CONGREGATION_NAMES.filter((name) => iqamahRules[name]);
        return (
          <ListRow
            key={unlinkedMosque.placeId}
            icon={MosqueIcon}
            title={t(range ? 'myMosque.timetable' : 'iqamah.title')}
            subtitle={
              range
                ? formatDateRange(range, locale)
                : formatDetails(names.map((name) => formatSalahName(name, t)))
            }
            onPress={() => linkMosque(unlinkedMosque)}
          />
        );
      })}
    </ListSection>
  );
}
