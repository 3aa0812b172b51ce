import type { ComponentProps, ReactNode } from 'react';

import { PrayerLogButton } from '../../features/journal/prayer-log-button';
import { PrayerLogChoices } from '../../features/journal/prayer-log-choices';
import { ErrorBoundary } from '../error-boundary';

type PrayerReference = ComponentProps<typeof PrayerLogButton>;

export function renderLogButton(reference: PrayerReference): ReactNode {
  return (
    <ErrorBoundary>
      <PrayerLogButton {...reference} />
    </ErrorBoundary>
  );
}

export function renderLogChoices(reference: PrayerReference): ReactNode {
  return (
    <ErrorBoundary>
      <PrayerLogChoices reference={reference} />
    </ErrorBoundary>
  );
}
