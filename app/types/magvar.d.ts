declare module 'magvar' {
  /** Evaluates the World Magnetic Model. `declination` is in degrees east; `f` is the intensity in nT. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date,
  ): { declination: number; f: number };
}
