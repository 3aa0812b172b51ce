import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { addCivilDays, type CivilDate } from '../calendar/civil-date';
import { clampNumber } from '../math/clamp-number';
import { sumBy } from '../math/statistics';
import { calculatePrayerTimes } from './calculate-prayer-times';
import { getDefaultMethod, listRegionalMethods } from './country-methods';
import {
  applyUserChanges,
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

/** A Fajr that is later than the current one, or the country's, by more than this may be an iqamah time. */
export const MAX_UNCONFIRMED_FAJR_DELAY_MINUTES = 5;

/** Methods diverge with the seasons, so the end of suhoor is compared on these days after the fitted one. */
const SEASON_DAY_OFFSETS = [0, 61, 122, 183, 244, 305];

/** Offsets up to this total are rounding differences, so the method is the mosque's own. */
const MAX_ROUNDING_TOTAL_MINUTES = 5;

/** Methods diverge with the seasons, so a smaller gain on one day does not justify replacing the current one. */
const METHOD_CHANGE_PENALTY_MINUTES = 10;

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
  /** The larger of the differences from the current time and from the country's method. */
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
  return { ...currentSettings, method: getDefaultMethod(location.countryCode), offsets: NO_OFFSETS };
}

function findFastShortenings(request: FitRequest): FastShortening[] {
  const { date, location, currentSettings, mosqueTimes } = request;
  const baselines = [currentSettings, getCountrySettings(request)].map((settings) =>
    calculatePrayerTimes(date, location, settings),
  );
  const listDelays = (name: PrayerName): number[] =>
    baselines.map((times) => differenceInMinutes(mosqueTimes[name] ?? times[name], times[name]));
  const shortenings: FastShortening[] = [
    { name: 'fajr', minutes: Math.max(...listDelays('fajr')) },
    { name: 'maghrib', minutes: -Math.min(...listDelays('maghrib')) },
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
    return clampNumber(offset, -MAX_OFFSET_MINUTES, MAX_OFFSET_MINUTES);
  });
  const settings = { ...baseSettings, offsets };
  const times = calculatePrayerTimes(date, location, settings);
  return {
    settings,
    totalOffsetMinutes: sumBy(PRAYER_NAMES, (name) => Math.abs(offsets[name])),
    delaysIftar: offsets.maghrib < MIN_PREFERRED_MAGHRIB_OFFSET,
    unmatchedNames: PRAYER_NAMES.filter((name) => differenceInMinutes(times[name], targetTimes[name]) !== 0),
  };
}

/** True if the new method of `candidate` ends suhoor late in some season, and nothing shows it to be the mosque's. */
function risksLateSuhoor(request: FitRequest, { settings, totalOffsetMinutes }: Candidate): boolean {
  const { date, location, currentSettings, confirmedNames } = request;
  if (settings.method === currentSettings.method || confirmedNames.includes('fajr')) return false;
  if (totalOffsetMinutes <= MAX_ROUNDING_TOTAL_MINUTES) return false;
  return SEASON_DAY_OFFSETS.map((dayOffset) => addCivilDays(date, dayOffset)).some(
    (seasonDate) =>
      differenceInMinutes(
        calculatePrayerTimes(seasonDate, location, settings).suhoorEnd,
        calculatePrayerTimes(seasonDate, location, getCountrySettings(request)).suhoorEnd,
      ) > MAX_UNCONFIRMED_FAJR_DELAY_MINUTES,
  );
}

/** The total offset of `candidate`, plus a penalty if it has a new method that does not fit within rounding. */
function calculateCost({ currentSettings }: FitRequest, { settings, totalOffsetMinutes }: Candidate): number {
  const isUncertainChange =
    settings.method !== currentSettings.method && totalOffsetMinutes > MAX_ROUNDING_TOTAL_MINUTES;
  return totalOffsetMinutes + (isUncertainChange ? METHOD_CHANGE_PENALTY_MINUTES : 0);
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

  // A method decides the end of suhoor, so only Fajr can change it. The sort is stable, so a tie keeps the default.
  const methods = names.includes('fajr')
    ? listRegionalMethods(location.countryCode)
    : [currentSettings.method];
  const madhabChanges = names.includes('asr') ? MADHABS.map((madhab) => ({ madhab })) : [{}];
  const best = methods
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
        calculateCost(request, first) - calculateCost(request, second),
    )
    .find((candidate) => !risksLateSuhoor(request, candidate));

  if (best === undefined) return { settings: currentSettings, unexplainedNames: names };
  if (best.unmatchedNames.length === 0) return { settings: best.settings, unexplainedNames: [] };

  const remainingFit = fitTimes(
    request,
    names.filter((name) => !best.unmatchedNames.includes(name)),
  );
  return { ...remainingFit, unexplainedNames: [...best.unmatchedNames, ...remainingFit.unexplainedNames] };
}

/** Finds the regional method, the madhab and the smallest offsets that reproduce `mosqueTimes` on `date`. */
export function fitPrayerSettings(request: FitRequest): FitResult {
  const fastShortenings = findFastShortenings(request);
  const isUnconfirmed = (name: PrayerName): boolean =>
    fastShortenings.some((shortening) => shortening.name === name) && !request.confirmedNames.includes(name);
  const names = PRAYER_NAMES.filter(
    (name) => request.mosqueTimes[name] !== undefined && !isUnconfirmed(name),
  );
  return { ...fitTimes(request, names), fastShortenings };
}
