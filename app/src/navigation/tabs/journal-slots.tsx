import type { ComponentProps, ReactNode } from 'react';

import { PrayerLogButton } from '../../features/journal/prayer-log-button';
import { PrayerLogChoices } from '../../features/journal/prayer-log-choices';
import { ErrorBoundary } from '../error-boundary';

type ListedPrayer = ComponentProps<typeof PrayerLogButton>;

export function renderLogButton(listedPrayer: ListedPrayer): ReactNode {
  return (
    <ErrorBoundary>
      <PrayerLogButton {...listedPrayer} />
    </ErrorBoundary>
  );
}

export function renderLogChoices(listedPrayer: ListedPrayer): ReactNode {
  return (
    <ErrorBoundary>
      <PrayerLogChoices listedPrayer={listedPrayer} />
    </ErrorBoundary>
  );
}
