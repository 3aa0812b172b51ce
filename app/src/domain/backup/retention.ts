import { millisecondsInDay } from 'date-fns/constants';

/** How long the device keeps a deleted record, or the data that a restore replaced. */
export const RETENTION_DAY_COUNT = 30;

export function isPastRetention(isoInstant: string, now: Date): boolean {
  return now.getTime() - Date.parse(isoInstant) > RETENTION_DAY_COUNT * millisecondsInDay;
}
