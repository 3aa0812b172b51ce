import type { MethodParameters } from './method-parameters';
import type { PrayerLocation, PrayerTimeName } from './prayer-times';
import type { SolarDay } from './solar-day';

export interface EstimatorContext {
  location: PrayerLocation;
  method: MethodParameters;
  getSolarDay: (epochDay: number) => SolarDay;
}

/** Timestamps that replace some of a day's `SolarDay.events`. */
export type Estimates = Partial<Record<PrayerTimeName, number>>;

/** A high-latitude rule at one location. */
export type Estimator = (epochDay: number) => Estimates;
