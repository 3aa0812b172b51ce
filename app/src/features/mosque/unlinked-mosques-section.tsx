import { useAtomValue, useSetAtom } from 'jotai/react';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import type { ReactNode } from 'react';

import { getDateRange } from '../../domain/mosque/stored-timetable';
import { CONGREGATION_NAMES } from '../../domain/prayer/jumuah';
import type { Locale } from '../../i18n/locale';
import {
  linkMosqueAtom,
  unlinkedMosquesAtom,
  type UnlinkedMosque,
} from '../../state/mosque/unlinked-mosques';
import { formatSalahName } from '../../state/prayer/format-prayer-name';
import { formatOffsets } from '../../state/prayer/format-prayer-settings';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { formatDateRange } from './format-date-range';

function describeMosque(
  { mosque, offsets }: UnlinkedMosque,
  locale: Locale,
): { title: string; subtitle: string } {
  const { t, formatDetails } = locale;
  const range = getDateRange(mosque.timetable);
  if (range) return { title: t('myMosque.timetable'), subtitle: formatDateRange(range, locale) };
  const names = CONGREGATION_NAMES.filter((name) => mosque.iqamahRules[name]);
  return names.length > 0
    ? { title: t('iqamah.title'), subtitle: formatDetails(names.map((name) => formatSalahName(name, t))) }
    : { title: t('prayer.offset.summary'), subtitle: formatOffsets(offsets, locale) };
}

/** Offers the restored mosques whose place is unknown for the current place. */
export function UnlinkedMosquesSection(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const unlinkedMosques = useAtomValue(unlinkedMosquesAtom);
  const linkMosque = useSetAtom(linkMosqueAtom);
  if (unlinkedMosques.length === 0) return null;
  return (
    <ListSection title={t('myMosque.unlinked.title')} footer={t('myMosque.unlinked.hint')}>
      {unlinkedMosques.map((unlinkedMosque) => (
        <ListRow
          key={unlinkedMosque.placeId}
          icon={MosqueIcon}
          {...describeMosque(unlinkedMosque, locale)}
          onPress={() => linkMosque(unlinkedMosque)}
        />
      ))}
    </ListSection>
  );
}
