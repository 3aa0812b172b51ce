import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { SuggestedAdhkarCard } from '../../features/adhkar/suggested-adhkar-card';
import { AlertProblemLine } from '../../features/alerts/alert-problem-line';
import { MuteBanner } from '../../features/alerts/mute-banner';
import { BackupNoticeBanner } from '../../features/backup/backup-notice-banner';
import { DamageNoticeCard } from '../../features/backup/damage-notice-card';
import { SightingAnswerRow, SightingPrompt } from '../../features/calendar/sighting-prompt';
import { DailyCardSection } from '../../features/cards/daily-card-section';
import { HomeScreen } from '../../features/home/home-screen';
import { HomeTiles } from '../../features/home/home-tiles';
import { HomeAfterPrayerOffer } from '../../features/journal/after-prayer-offer';
import { LinkOfferCard } from '../../features/prayer/link-offer-card';
import { MethodOfferCard } from '../../features/prayer/method-offer-card';
import { MethodUpgradeCard } from '../../features/prayer/method-upgrade-card';
import { StalePositionBanner } from '../../features/prayer/stale-position-banner';
import { TimetableEndCard } from '../../features/prayer/timetable-end-card';
import { QuranShortcuts } from '../../features/quran/quran-shortcuts';
import { OccasionSection } from '../../features/ramadan/occasion-section';
import { RamadanRow } from '../../features/ramadan/ramadan-row';
import { hasLoggedAtom } from '../../state/journal/journal-settings';
import { isLoggingOfferedAtom } from '../../state/journal/prayer-log';
import { IsolatedSections } from '../error-boundary';
import { DailyPracticeCard } from './daily-practice-card';
import { renderLogButton } from './journal-slots';

export function HomeTab(): ReactNode {
  const hasLogged = useAtomValue(hasLoggedAtom);
  const isLoggingOffered = useAtomValue(isLoggingOfferedAtom);
  return (
    <HomeScreen renderLogButton={hasLogged && isLoggingOffered ? renderLogButton : undefined}>
      <IsolatedSections>
        <HomeAfterPrayerOffer />
        <DamageNoticeCard />
        <AlertProblemLine showsOnlyBlocking />
        <MuteBanner />
        <StalePositionBanner />
        <MethodUpgradeCard />
        <LinkOfferCard />
        <MethodOfferCard />
        <TimetableEndCard />
        <BackupNoticeBanner />
        <SightingPrompt />
        <OccasionSection />
        <SightingAnswerRow isHiddenOnEid />
        <SuggestedAdhkarCard />
        <RamadanRow />
        <DailyPracticeCard position="aboveShortcuts" />
        <QuranShortcuts />
        <HomeTiles />
        <DailyPracticeCard position="belowShortcuts" />
        <DailyCardSection />
      </IsolatedSections>
    </HomeScreen>
  );
}
