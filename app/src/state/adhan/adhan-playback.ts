import { getAdhanFileNames } from '@remembrance/content/media/adhan-file-names';
import { atom } from 'jotai/vanilla';

import { shouldAutoplayAdhan, type AdhanCall } from '../../domain/adhan/adhan-link';
import { getToneFileName } from '../../domain/alerts/tones';
import { getCivilDate } from '../../domain/calendar/local-time';
import { isMutedAt } from '../../domain/notifications/mute';
import { servicesAtom } from '../core/services';
import { playingSoundIdAtom, playSoundAtom } from '../player/sound';
import { formatSalahNameOnDate } from '../prayer/format-prayer-name';
import { timeZoneAtom } from '../prayer/today';
import { localeAtom } from '../settings/locale';
import { muteEndAtom } from './adhan-mute';
import { adhanSettingsAtom, getPrayerVoiceAtom } from './adhan-settings';

const ADHAN_SOUND_ID = 'adhan';

const latestCallAtom = atom<AdhanCall | null>(null);

/** The adhan whose full recording the app is playing, or null. It continues when its screen closes. */
export const playingAdhanAtom = atom((get) =>
  get(playingSoundIdAtom) === ADHAN_SOUND_ID ? get(latestCallAtom) : null,
);

/** A function that names the prayer of an adhan. */
export const adhanNameFormatterAtom = atom((get) => {
  const { t } = get(localeAtom);
  const timeZone = get(timeZoneAtom);
  return ({ prayer, time }: AdhanCall) => formatSalahNameOnDate(prayer, getCivilDate(time, timeZone), t);
});

export const playAdhanAtom = atom(null, (get, set, call: AdhanCall) => {
  const { t } = get(localeAtom);
  const voice = get(getPrayerVoiceAtom(call.prayer));
  const fileName = voice
    ? getAdhanFileNames(voice.id).full
    : getToneFileName(get(adhanSettingsAtom)[call.prayer].toneId);
  set(latestCallAtom, call);
  set(playSoundAtom, {
    id: ADHAN_SOUND_ID,
    title: t('adhan.label', { prayer: get(adhanNameFormatterAtom)(call) }),
    uri: get(servicesAtom).bundledSounds.getUri(fileName),
  });
});

/** Plays the adhan of an opened notification if it is recent, and its prayer is neither muted nor set to a tone. */
export const autoplayAdhanAtom = atom(null, (get, set, call: AdhanCall) => {
  const isAudible =
    get(adhanSettingsAtom)[call.prayer].mode === 'adhan' && !isMutedAt(call.time, get(muteEndAtom));
  const isRecent = shouldAutoplayAdhan(call.time, get(servicesAtom).clock.getNow());
  if (isAudible && isRecent && get(playingAdhanAtom) === null) set(playAdhanAtom, call);
});
