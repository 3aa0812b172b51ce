import type { PresetMethodId } from './methods';

/** Country codes are ISO 3166-1 alpha-2. Any other country has MWL. */
const DEFAULT_METHODS: Record<string, PresetMethodId> = {
  AE: 'Dubai',
  AF: 'Karachi',
  AL: 'Turkey',
  AT: 'DiyanetEurope',
  BD: 'Karachi',
  BG: 'Bulgaria',
  BN: 'Brunei',
  CA: 'ISNA',
  DE: 'DiyanetEurope',
  DZ: 'Algeria',
  EG: 'Egyptian',
  EH: 'Morocco',
  GB: 'MoonsightingCommittee',
  ID: 'Kemenag',
  IL: 'Jordan',
  IN: 'Karachi',
  IQ: 'Iraq',
  IR: 'Tehran',
  JO: 'Jordan',
  KW: 'Kuwait',
  KZ: 'Kazakhstan',
  LK: 'SriLanka',
  LY: 'Libya',
  MA: 'Morocco',
  MV: 'Maldives',
  MY: 'JAKIM',
  NO: 'DiyanetEurope',
  OM: 'Oman',
  PK: 'Karachi',
  PS: 'Jordan',
  QA: 'Qatar',
  RU: 'Russia',
  SA: 'UmmAlQura',
  SE: 'DiyanetEurope',
  SG: 'Singapore',
  SY: 'Syria',
  TN: 'Tunisia',
  TR: 'Turkey',
  US: 'ISNA',
};

interface Region {
  /** Separated by spaces. */
  countryCodes: string;
  methods: PresetMethodId[];
}

const EUROPE =
  'AD AL AT AX BA BE BG BY CH CY CZ DE DK EE ES FI FO GI GR HR HU IS IT LI LT LU LV MD ME MK MT NL NO PL PT RO RS SE SI SJ SK SM UA VA XK';
const AMERICAS =
  'AG AI AR AW BB BL BM BO BQ BR BS BZ CA CL CO CR CU CW DM DO EC FK GD GF GL GP GT GY HN HT JM KN KY LC MF MQ MS MX NI PA PE PM PR PY SR SV SX TC TT US UY VC VE VG VI';

/** The regions whose mosques follow different methods. */
const REGIONS: Region[] = [
  { countryCodes: 'FR MC', methods: ['MWL', 'France15', 'France13', 'France12', 'DiyanetEurope'] },
  { countryCodes: 'GB GG IE IM JE', methods: ['MoonsightingCommittee', 'MWL', 'Karachi', 'ISNA'] },
  { countryCodes: EUROPE, methods: ['MWL', 'DiyanetEurope', 'MoonsightingCommittee'] },
  { countryCodes: AMERICAS, methods: ['ISNA', 'MWL', 'MoonsightingCommittee', 'Karachi'] },
  { countryCodes: 'AU NZ', methods: ['MWL', 'Karachi', 'MoonsightingCommittee'] },
  { countryCodes: 'IN', methods: ['Karachi', 'MWL'] },
  { countryCodes: 'RU', methods: ['Russia', 'MWL', 'DiyanetEurope'] },
];

export function getDefaultMethod(countryCode: string): PresetMethodId {
  return DEFAULT_METHODS[countryCode] ?? 'MWL';
}

/** Returns the methods that mosques in the country follow, with its default first. */
export function listRegionalMethods(countryCode: string): PresetMethodId[] {
  const region = REGIONS.find(({ countryCodes }) => countryCodes.split(' ').includes(countryCode));
  return [...new Set([getDefaultMethod(countryCode), ...(region?.methods ?? [])])];
}
