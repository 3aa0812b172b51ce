export const AFTER_ADHAN_ID = 'after-adhan';
export const IFTAR_ID = 'iftar';
export const LAYLAT_AL_QADR_ID = 'fasting-laylat-al-qadr';
export const ARAFAH_ID = 'hajj-umrah-arafah';
export const FORGIVENESS_ID = 'praise-astaghfirullah';
export const BLESSINGS_ID = 'praise-salawat';
export const GLORIFICATION_ID = 'praise-subhanallahi-wa-bihamdih';

export const DEFAULT_TASBIH_IDS = [
  'praise-subhanallah',
  'praise-alhamdulillah',
  'praise-allahu-akbar',
  'praise-la-ilaha-illallah',
  FORGIVENESS_ID,
  GLORIFICATION_ID,
  'praise-la-hawla',
  BLESSINGS_ID,
] as const;
