import { useAtomValue, useSetAtom } from 'jotai/react';
import { atom } from 'jotai/vanilla';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { useRootNavigation } from '../../routes/root-routes';
import { currentSightingAtom } from '../../state/calendar/sighting';
import { todayAtom } from '../../state/prayer/today';
import { islamicDayAtom } from '../../state/ramadan/islamic-day';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { SightingCard } from './sighting-card';

/** The date on which the user answered a SightingPrompt. */
const answerDateAtom = atom<CivilDate | null>(null);

/** The question, until it is answered. */
export function SightingPrompt(): ReactNode {
  const { t, formatWeekdayAndDate } = useLocale();
  const sighting = useAtomValue(currentSightingAtom);
  const today = useAtomValue(todayAtom);
  const setAnswerDate = useSetAtom(answerDateAtom);
  if (sighting === null || sighting.isAnnounced) return null;

  const confirmAnswer = (startDate: CivilDate): void => {
    setAnswerDate(today);
    // The answer unmounts the card, which therefore cannot announce it.
    AccessibilityInfo.announceForAccessibility(
      t(`sighting.${sighting.name}.answered`, { date: formatWeekdayAndDate(startDate) }),
    );
  };

  return <SightingCard sighting={sighting} onAnswer={confirmAnswer} />;
}

interface SightingAnswerRowProps {
  /** For a screen with the Eid card, which has the same link. */
  isHiddenOnEid?: boolean;
}

/** The answer to a SightingPrompt, until midnight. It opens the calendar, where a wrong tap can be corrected. */
export function SightingAnswerRow({ isHiddenOnEid }: SightingAnswerRowProps): ReactNode {
  const { t, formatDayAndMonth } = useLocale();
  const navigation = useRootNavigation();
  const sighting = useAtomValue(currentSightingAtom);
  const today = useAtomValue(todayAtom);
  const answerDate = useAtomValue(answerDateAtom);
  const islamicDay = useAtomValue(islamicDayAtom);
  if (!sighting?.isAnnounced || answerDate !== today) return null;
  const { name, startDate } = sighting;
  if (isHiddenOnEid && name === 'eid' && startDate === islamicDay.date) return null;
  return (
    <ListSection>
      <ListRow
        title={t(`sighting.${name}.startsOn`, { date: formatDayAndMonth(startDate, 'short') })}
        value={t('common.edit')}
        onPress={() => navigation.navigate('Calendar')}
      />
    </ListSection>
  );
}
