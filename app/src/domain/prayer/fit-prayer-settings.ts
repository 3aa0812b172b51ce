import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { addCivilDays, type CivilDate } from '../calendar/civil-date';
import { calculatePrayerTimes } from './calculate-prayer-times';
import { PRESET_METHOD_IDS } from './methods';
import {
  applyUserChanges,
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

/** Methods diverge with the seasons, so the end of suhoor is compared on these days after the fitted one. */
const SEASON_DAY_OFFSETS = [0, 61, 122, 183, 244, 305];

/** Offsets up to this total are rounding differences, so the method is the mosque's own. */
const MAX_ROUNDING_TOTAL_MINUTES = 5;

/** Ramadan ignores a negative Maghrib offset, so a lower one puts iftar well after the mosque's. */
const MIN_PREFERRED_MAGHRIB_OFFSET = -2;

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
  delaysIftar: boolean;
  unmatchedNames: PrayerName[];
}

function getCountrySettings({ location, currentSettings }: FitRequest): PrayerSettings {
  const { method } = getDefaultPrayerSettings(location.countryCode);
  return { ...currentSettings, method, offsets: NO_OFFSETS };
}

function findFastShortenings(request: FitRequest): FastShortening[] {
  const { date, location, mosqueTimes } = request;
  const { fajr, maghrib } = calculatePrayerTimes(date, location, getCountrySettings(request));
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
    delaysIftar: offsets.maghrib < MIN_PREFERRED_MAGHRIB_OFFSET,
    unmatchedNames: PRAYER_NAMES.filter((name) => differenceInMinutes(times[name], targetTimes[name]) !== 0),
  };
}

/** Returns, for each season, the minutes by which suhoor ends later under `settings` than under `baseline`. */
function listSuhoorDelays(
  { date, location }: FitRequest,
  settings: PrayerSettings,
  baseline: PrayerSettings,
): number[] {
  return SEASON_DAY_OFFSETS.map((dayOffset) => {
    const seasonDate = addCivilDays(date, dayOffset);
    return differenceInMinutes(
      calculatePrayerTimes(seasonDate, location, settings).suhoorEnd,
      calculatePrayerTimes(seasonDate, location, baseline).suhoorEnd,
    );
  });
}

/** Returns false if, in any season, `candidate` moves the end of suhoor further than the entered times justify. */
function hasAcceptableSuhoor(request: FitRequest, candidate: Candidate, isFajrFitted: boolean): boolean {
  if (!isFajrFitted) {
    return listSuhoorDelays(request, candidate.settings, request.currentSettings).every(
      (minutes) => Math.abs(minutes) <= MAX_UNCONFIRMED_FAJR_DELAY_MINUTES,
    );
  }
  return (
    request.confirmedNames.includes('fajr') ||
    candidate.totalOffsetMinutes <= MAX_ROUNDING_TOTAL_MINUTES ||
    listSuhoorDelays(request, candidate.settings, getCountrySettings(request)).every(
      (minutes) => minutes <= MAX_UNCONFIRMED_FAJR_DELAY_MINUTES,
    )
  );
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
  const madhabChanges = names.includes('asr') ? MADHABS.map((madhab) => ({ madhab })) : [{}];
  const best = [...methods]
    .flatMap((method) =>
      madhabChanges.map((changes) =>
        createCandidate(request, applyUserChanges(currentSettings, { ...changes, method }), targetTimes),
      ),
    )
    .filter(({ unmatchedNames }) => unmatchedNames.every((name) => names.includes(name)))
    .sort(
      (first, second) =>
        first.unmatchedNames.length - second.unmatchedNames.length ||
        Number(first.delaysIftar) - Number(second.delaysIftar) ||
        first.totalOffsetMinutes - second.totalOffsetMinutes,
    )
    .find((candidate) => hasAcceptableSuhoor(request, candidate, names.includes('fajr')));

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
