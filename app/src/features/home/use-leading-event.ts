import { useAtomValue } from 'jotai/react';

import { getLeadingEvent, type LeadingEvent } from '../../domain/prayer/leading-event';
import { nowAtom } from '../../state/core/device';
import { plannedFastDatesAtom } from '../../state/journal/planned-fasts';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';

export function useLeadingEvent({ period, calculateTimes }: PrayerSchedule): LeadingEvent {
  return getLeadingEvent(useAtomValue(nowAtom), period, calculateTimes, useAtomValue(plannedFastDatesAtom));
}
