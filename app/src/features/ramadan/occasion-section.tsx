import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { findCurrentEid, getOccasionNotice } from '../../domain/ramadan/occasion-notice';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { isIftarTimeAtom } from '../../state/ramadan/iftar';
import { islamicDayAtom } from '../../state/ramadan/islamic-day';
import { EidCard } from './eid-card';
import { IftarCard } from './iftar-card';
import { OccasionBanner } from './occasion-banner';

export function OccasionSection(): ReactNode {
  const isIftarTime = useAtomValue(isIftarTimeAtom);
  const notice = getOccasionNotice(useAtomValue(islamicDayAtom), useAtomValue(hijriCalendarAtom));
  const eid = findCurrentEid(notice);
  return (
    <>
      {isIftarTime && <IftarCard />}
      {eid ? <EidCard eid={eid} /> : notice && <OccasionBanner notice={notice} />}
    </>
  );
}
