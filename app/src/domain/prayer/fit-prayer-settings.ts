import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { addCivilDays, type CivilDate } from '../calendar/civil-date';
import { calculatePrayerTimes } from './calculate-prayer-times';
import { PRESET_METHOD_IDS } from './methods';
import {
  getDefaultPrayerSettings,
  MADHABS,
  MAX_OFFSET_MINUTES,
  NO_OFFSETS,
  type PrayerSettings,
} from './prayer-settings';
import {
  mapPrayerTimeNames,
  PRAYER_NAMES,
  type PrayerLocation,
  type PrayerName,
  type PrayerTimes,
} from './prayer-times';

/** A Fajr that is later than the country's method by more than this may be an iqamah time. */
const MAX_UNCONFIRMED_FAJR_DELAY_MINUTES = 5;

/** Methods diverge with the seasons, so an unchanged Fajr is also compared on these later days. */
const SEASON_DAY_OFFSETS = [61, 122, 183, 244, 305];

export type MosqueTimes = Partial<Record<PrayerName, Date>>;

export interface FitRequest {
  date: CivilDate;
  location: PrayerLocation & { countryCode: string };
  currentSettings: PrayerSettings;
  mosqueTimes: MosqueTimes;
  /** The prayers whose time the user has confirmed to be the start time, although it shortens the fast. */
  confirmedNames: readonly PrayerName[];
}

export interface FastShortening {
  name: 'fajr' | 'maghrib';
  /** Compared with the country's method. */
  minutes: number;
}

export interface FitResult {
  settings: PrayerSettings;
  /** The entered times that need confirmation, whether or not they have it. */
  fastShortenings: FastShortening[];
  /** The entered times that `settings` cannot reproduce. They stay unchanged. */
  unexplainedNames: PrayerName[];
}

interface Candidate {
  settings: PrayerSettings;
  totalOffsetMinutes: number;
  unmatchedNames: PrayerName[];
}

function findFastShortenings({ date, location, currentSettings, mosqueTimes }: FitRequest): FastShortening[] {
  const { method } = getDefaultPrayerSettings(location.countryCode);
  const { fajr, maghrib } = calculatePrayerTimes(date, location, {
    ...currentSettings,
    method,
    offsets: NO_OFFSETS,
  });
  const shortenings: FastShortening[] = [
    { name: 'fajr', minutes: differenceInMinutes(mosqueTimes.fajr ?? fajr, fajr) },
    { name: 'maghrib', minutes: differenceInMinutes(maghrib, mosqueTimes.maghrib ?? maghrib) },
  ];
  return shortenings.filter(
    ({ name, minutes }) => minutes > (name === 'fajr' ? MAX_UNCONFIRMED_FAJR_DELAY_MINUTES : 0),
  );
}

/** Returns `baseSettings` with the offsets that move its times to `targetTimes`. */
function createCandidate(
  { date, location }: FitRequest,
  baseSettings: PrayerSettings,
  targetTimes: PrayerTimes,
): Candidate {
  const baseTimes = calculatePrayerTimes(date, location, { ...baseSettings, offsets: NO_OFFSETS });
  const offsets = mapPrayerTimeNames((name) => {
    if (name === 'sunrise') return baseSettings.offsets.sunrise;
    const offset = differenceInMinutes(targetTimes[name], baseTimes[name]);
    return Math.max(-MAX_OFFSET_MINUTES, Math.min(MAX_OFFSET_MINUTES, offset));
  });
  const settings = { ...baseSettings, offsets };
  const times = calculatePrayerTimes(date, location, settings);
  return {
    settings,
    totalOffsetMinutes: PRAYER_NAMES.reduce((total, name) => total + Math.abs(offsets[name]), 0),
    unmatchedNames: PRAYER_NAMES.filter((name) => differenceInMinutes(times[name], targetTimes[name]) !== 0),
  };
}

function delaysFajrInAnotherSeason(
  { date, location, currentSettings }: FitRequest,
  settings: PrayerSettings,
): boolean {
  return SEASON_DAY_OFFSETS.some((dayOffset) => {
    const laterDate = addCivilDays(date, dayOffset);
    const delayMinutes = differenceInMinutes(
      calculatePrayerTimes(laterDate, location, settings).fajr,
      calculatePrayerTimes(laterDate, location, currentSettings).fajr,
    );
    return delayMinutes > MAX_UNCONFIRMED_FAJR_DELAY_MINUTES;
  });
}

/** Fits the entered times of `names` while every other prayer keeps its current time. */
function fitTimes(
  request: FitRequest,
  names: PrayerName[],
): Pick<FitResult, 'settings' | 'unexplainedNames'> {
  const { date, location, currentSettings, mosqueTimes } = request;
  if (names.length === 0) return { settings: currentSettings, unexplainedNames: [] };

  const targetTimes = { ...calculatePrayerTimes(date, location, currentSettings) };
  for (const name of names) targetTimes[name] = mosqueTimes[name] ?? targetTimes[name];

  // The sort is stable, so these orders decide a tie.
  const methods = new Set([
    getDefaultPrayerSettings(location.countryCode).method,
    currentSettings.method,
    ...PRESET_METHOD_IDS,
  ]);
  const madhabs = names.includes('asr') ? MADHABS : [currentSettings.madhab];
  const best = [...methods]
    .flatMap((method) =>
      madhabs.map((madhab) => createCandidate(request, { ...currentSettings, method, madhab }, targetTimes)),
    )
    .filter(({ unmatchedNames }) => unmatchedNames.every((name) => names.includes(name)))
    .sort(
      (first, second) =>
        first.unmatchedNames.length - second.unmatchedNames.length ||
        first.totalOffsetMinutes - second.totalOffsetMinutes,
    )
    .find(({ settings }) => names.includes('fajr') || !delaysFajrInAnotherSeason(request, settings));

  if (best === undefined) return { settings: currentSettings, unexplainedNames: names };
  if (best.unmatchedNames.length === 0) return { settings: best.settings, unexplainedNames: [] };

  const remainingFit = fitTimes(
    request,
    names.filter((name) => !best.unmatchedNames.includes(name)),
  );
  return { ...remainingFit, unexplainedNames: [...best.unmatchedNames, ...remainingFit.unexplainedNames] };
}

/** Finds the method, madhab and smallest offsets that reproduce `mosqueTimes` on `date`. */
export function fitPrayerSettings(request: FitRequest): FitResult {
  const fastShortenings = findFastShortenings(request);
  const isUnconfirmed = (name: PrayerName): boolean =>
    fastShortenings.some((shortening) => shortening.name === name) && !request.confirmedNames.includes(name);
  const names = PRAYER_NAMES.filter(
    (name) => request.mosqueTimes[name] !== undefined && !isUnconfirmed(name),
  );
  return { ...fitTimes(request, names), fastShortenings };
}
