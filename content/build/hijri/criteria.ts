type Site = [latitude: number, longitude: number];

/** The crescent counts as visible at a sunset that meets both minimums, in degrees, at any of `sites`. */
export interface VisibilityCriterion {
  /** Topocentric and refracted. */
  minAltitude: number;
  /** Geocentric. */
  minElongation: number;
  sites: Record<string, Site>;
}

const MABIMS = { minAltitude: 3, minElongation: 6.4 };
const LOCAL_SIGHTING = { minAltitude: 7, minElongation: 10 };
const LANGKAWI: Site = [6.35, 99.8];

/** By ISO 3166-1 alpha-2 code. */
export const VISIBILITY_CRITERIA: Record<string, VisibilityCriterion> = {
  BD: { ...LOCAL_SIGHTING, sites: { Dhaka: [23.71, 90.41], Chattogram: [22.34, 91.83] } },
  BN: { ...MABIMS, sites: { 'Bandar Seri Begawan': [4.89, 114.94] } },
  ID: { ...MABIMS, sites: { 'Banda Aceh': [5.54, 95.33] } },
  IN: {
    ...LOCAL_SIGHTING,
    sites: { Mumbai: [19.07, 72.88], Delhi: [28.65, 77.23], Chennai: [13.09, 80.28] },
  },
  IR: { ...LOCAL_SIGHTING, sites: { Shiraz: [29.61, 52.53], Tehran: [35.69, 51.42] } },
  LK: { ...LOCAL_SIGHTING, sites: { Colombo: [6.94, 79.85] } },
  MA: { ...LOCAL_SIGHTING, sites: { Dakhla: [23.68, -15.96], Rabat: [34.01, -6.83] } },
  MY: { ...MABIMS, sites: { Langkawi: LANGKAWI } },
  OM: { ...LOCAL_SIGHTING, sites: { Salalah: [17.02, 54.09], Muscat: [23.58, 58.41] } },
  PK: {
    ...LOCAL_SIGHTING,
    sites: { Karachi: [24.86, 67.01], Lahore: [31.56, 74.35], Peshawar: [34.01, 71.58] },
  },
  SG: { ...MABIMS, sites: { Langkawi: LANGKAWI } },
};
