import { useSetAtom } from 'jotai/react';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import type { ReactNode } from 'react';

import type { KhatmahProgress } from '../../domain/khatmah/khatmah-progress';
import { countHeardPagesAtom, extendKhatmahAtom } from '../../state/khatmah/khatmah-actions';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';

/** Offers to count the pages that were heard, and to extend a plan that is far behind. */
export function PlanOffers({
  progress: { heardPageCount, offeredEndDate },
}: {
  progress: KhatmahProgress;
}): ReactNode {
  const { t, formatDate } = useLocale();
  const countHeardPages = useSetAtom(countHeardPagesAtom);
  const extendKhatmah = useSetAtom(extendKhatmahAtom);
  return (
    <>
      {heardPageCount > 0 && (
        <Banner
          tone="success"
          icon={HeadphonesIcon}
          message={t('khatmah.heardPages', { count: heardPageCount })}
          action={{ label: t('khatmah.countHeard'), onPress: countHeardPages }}
        />
      )}
      {offeredEndDate !== null && (
        <Banner
          icon={CalendarPlusIcon}
          title={t('khatmah.extensionTitle')}
          message={t('khatmah.extensionMessage', { date: formatDate(offeredEndDate) })}
          action={{ label: t('khatmah.extend'), onPress: () => extendKhatmah(offeredEndDate) }}
        />
      )}
    </>
  );
}
