import { normalizeNumberInput } from './parse-number-input';

const CLOCK_TIME = /^(\d{1,2})\s*[:.,h]?\s*([0-5]\d)\s*(?:(a\.?m?\.?|ص\S*)|(p\.?m?\.?|م\S*))?$/i;
const HALF_DAY_MINUTES = 720;

/**
 * Returns each minute of day that `text` can mean: one for "17:20" or "5:20 pm", two for "5:20" or "520",
 * and none when `text` is not a time.
 */
export function parseTimeInput(text: string): number[] {
  const [, hourText, minuteText, morningMarker, eveningMarker] =
    CLOCK_TIME.exec(normalizeNumberInput(text)) ?? [];
  const hour = Number(hourText);
  if (!(hour <= 23) || (hour > 12 && morningMarker)) return [];

  const morningMinute = (hour % 12) * 60 + Number(minuteText);
  if (hour > 12 || eveningMarker) return [morningMinute + HALF_DAY_MINUTES];
  return hour === 0 || morningMarker ? [morningMinute] : [morningMinute, morningMinute + HALF_DAY_MINUTES];
}
