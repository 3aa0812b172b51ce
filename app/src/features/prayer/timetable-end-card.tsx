import { useAtomValue, useSetAtom } from 'jotai/react';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { dismissedEndDateAtom, noticeEndDateAtom } from '../../state/mosque/timetable-end';
import { todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { NoticeCard } from './notice-card';

/** Says that the mosque's timetable is about to end, or has just ended. */
export function TimetableEndCard(): ReactNode {
  const { t, formatDayAndMonth } = useLocale();
  const navigation = useRootNavigation();
  const endDate = useAtomValue(noticeEndDateAtom);
  const today = useAtomValue(todayAtom);
  const dismissNotice = useSetAtom(dismissedEndDateAtom);
  if (endDate === null) return null;
  const hasEnded = today > endDate;
  return (
    <NoticeCard
      icon={MosqueIcon}
      title={t(hasEnded ? 'myMosque.ending.endedTitle' : 'myMosque.ending.title', {
        date: formatDayAndMonth(endDate),
      })}
      subtitle={t(hasEnded ? 'myMosque.ending.endedMessage' : 'myMosque.ending.message')}
      acceptLabel={t('myMosque.ending.importNext')}
      declineLabel={t('common.close')}
      onAnswer={(isAccepted) =>
        isAccepted ? navigation.navigate('TimetableImport') : dismissNotice(endDate)
      }
    />
  );
}
