import type { AdhanVoice } from '@remembrance/content/types/media';

import type { PrayerName } from '../prayer/prayer-times';

/** A Fajr recording has a phrase that belongs to no other prayer, so only Fajr lists it, and lists it first. */
export function listPrayerVoices(prayer: PrayerName, voices: AdhanVoice[]): AdhanVoice[] {
  const generalVoices = voices.filter(({ isFajr }) => !isFajr);
  return prayer === 'fajr' ? [...voices.filter(({ isFajr }) => isFajr), ...generalVoices] : generalVoices;
}

/** Returns the voice `voiceId`, the prayer's first voice if it is not offered, or null without any voice. */
export function resolveVoice(
  prayer: PrayerName,
  voiceId: string | null,
  voices: AdhanVoice[],
): AdhanVoice | null {
  const prayerVoices = listPrayerVoices(prayer, voices);
  return prayerVoices.find(({ id }) => id === voiceId) ?? prayerVoices[0] ?? null;
}
