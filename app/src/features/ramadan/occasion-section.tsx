import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { getOccasionNotice } from '../../domain/ramadan/occasion-notice';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { isIftarTimeAtom, islamicDayAtom } from '../../state/ramadan/islamic-day';
import { IftarCard } from './iftar-card';
import { OccasionBanner } from './occasion-banner';

export function OccasionSection(): ReactNode {
  const isIftarTime = useAtomValue(isIftarTimeAtom);
  const notice = getOccasionNotice(useAtomValue(islamicDayAtom), useAtomValue(hijriCalendarAtom));
  return (
    <>
      {isIftarTime && <IftarCard />}
      {notice && <OccasionBanner notice={notice} />}
    </>
  );
}
