import { useAtomValue } from 'jotai/react';
import { useState, type ReactNode } from 'react';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { currentSightingAtom } from '../../state/calendar/sighting';
import { todayAtom } from '../../state/prayer/today';
import { SightingCard } from './sighting-card';

/** The unanswered question. After an answer here it stays until midnight, so that a wrong tap can be corrected. */
export function SightingPrompt(): ReactNode {
  const sighting = useAtomValue(currentSightingAtom);
  const today = useAtomValue(todayAtom);
  const [answerDate, setAnswerDate] = useState<CivilDate | null>(null);
  if (sighting === null || (sighting.isAnnounced && answerDate !== today)) return null;
  return <SightingCard sighting={sighting} onAnswer={() => setAnswerDate(today)} />;
}
