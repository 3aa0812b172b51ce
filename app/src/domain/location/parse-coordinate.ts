import { normalizeNumberInput } from '../input/parse-number-input';
import type { Coordinates } from './coordinates';

/** Fits the address of a place in a map service. */
export const MAX_COORDINATE_TEXT_LENGTH = 500;

const AXES = {
  latitude: { limit: 90, positive: /^(n|north|شمالا?)$/, negative: /^(s|south|جنوبا?)$/ },
  longitude: { limit: 180, positive: /^(e|east|شرقا?)$/, negative: /^(w|west|غربا?)$/ },
};

/** No coordinate reaches 1,000, so a comma is always a decimal separator. */
const NUMBER = String.raw`(\d+(?:[.,]\d*)?|\.\d+)`;
/** Captures the sign, degrees, minutes and seconds. */
const ANGLE = new RegExp(`^([+-]?)${NUMBER}(?:[°: ]+${NUMBER}(?:[': ]+${NUMBER})?)?[°'" ]*$`);
const ANGLE_WITH_HEMISPHERE = /^(\p{L}*) ?(.*?) ?(\p{L}*)$/u;
const PAIR_SEPARATOR = / ?[,;/] ?| /g;
/** The marker of a Google Maps place comes first, because the position after its "@" is the map's center. */
const LINK_POSITIONS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /(?:geo:|[@=/])(-?\d+\.\d+)(?:,|%2c|\/)\+?(-?\d+\.\d+)/,
];

export type CoordinateError = 'empty' | 'notANumber' | 'outOfRange';
export type CoordinateResult =
  { value: number; error?: undefined } | { value?: undefined; error: CoordinateError };

/** Returns `text` in lower case, with ASCII marks in place of the primes and quotes that keyboards produce. */
function normalizeCoordinateInput(text: string): string {
  return normalizeNumberInput(text.replace(/[º˚]/g, '°'))
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[′‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim();
}

/** Returns the degrees of "-24.71" or "24°42'49", or null for any other `text`. */
function parseAngle(text: string): number | null {
  const [, sign, ...groups] = ANGLE.exec(text) ?? [];
  const parts = groups.filter(Boolean);
  const [degrees, minutes = 0, seconds = 0] = parts.map((part) => Number(part.replace(',', '.')));
  const hasInnerFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (degrees === undefined || minutes >= 60 || seconds >= 60 || hasInnerFraction) return null;
  return (sign === '-' ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Parses one coordinate with a sign or a hemisphere: "-0.12", "30,05", "0.12° W", `24°42'49"N`. */
export function parseCoordinate(text: string, axis: keyof Coordinates): CoordinateResult {
  const normalizedText = normalizeCoordinateInput(text);
  if (normalizedText === '') return { error: 'empty' };

  const { limit, positive, negative } = AXES[axis];
  const [, prefix = '', angleText = '', suffix = ''] = ANGLE_WITH_HEMISPHERE.exec(normalizedText) ?? [];
  const hemisphere = prefix + suffix;
  const angle = parseAngle(angleText);
  if (angle === null) return { error: 'notANumber' };
  // Without a hemisphere or a mark, "24 46" is two coordinates.
  const isValid =
    hemisphere === ''
      ? !/\d \d/.test(angleText)
      : angle >= 0 && (positive.test(hemisphere) || negative.test(hemisphere));
  if (!isValid) return { error: 'notANumber' };
  if (Math.abs(angle) > limit) return { error: 'outOfRange' };
  return { value: negative.test(hemisphere) ? -angle : angle };
}

export type CoordinateTexts = Record<keyof Coordinates, string>;

function isCoordinateText(text: string, axis: keyof Coordinates): boolean {
  const { error } = parseCoordinate(text, axis);
  return error === undefined || error === 'outOfRange';
}

/**
 * Splits a text that has both coordinates, such as "24.7136, 46.6753" or a map link. Returns null for any other
 * `text`, including "24,71", which is one number.
 */
export function splitCoordinatePair(text: string): CoordinateTexts | null {
  if (isCoordinateText(text, 'latitude') || isCoordinateText(text, 'longitude')) return null;
  const normalizedText = normalizeCoordinateInput(text);

  for (const pattern of LINK_POSITIONS) {
    const [, latitude, longitude] = pattern.exec(normalizedText) ?? [];
    if (latitude && longitude) return { latitude, longitude };
  }

  const [pair = null, ...otherPairs] = [...normalizedText.matchAll(PAIR_SEPARATOR)].flatMap((separator) => {
    const first = normalizedText.slice(0, separator.index).toUpperCase();
    const second = normalizedText.slice(separator.index + separator[0].length).toUpperCase();
    const orders = [
      { latitude: first, longitude: second },
      { latitude: second, longitude: first },
    ];
    return (
      orders.find(
        ({ latitude, longitude }) =>
          isCoordinateText(latitude, 'latitude') && isCoordinateText(longitude, 'longitude'),
      ) ?? []
    );
  });
  return otherPairs.length === 0 ? pair : null;
}
