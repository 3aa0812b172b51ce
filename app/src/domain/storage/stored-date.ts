import * as v from 'valibot';

import { isoDateSchema } from './primitive-schemas';

/** A device whose clock has been reset reports the Unix epoch, which is in 1969 west of Greenwich. */
const MIN_YEAR = 1969;
const MAX_YEAR = 2150;

/** `isoText` is an ISO date or instant. Calendar arithmetic throws for years such as 0027 and 9999. */
export function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** For every stored date that is used in a calculation. */
export const storedDateSchema = v.pipe(isoDateSchema, v.check(hasSupportedYear));
