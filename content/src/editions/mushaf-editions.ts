import type { Edition } from '../types/edition';
import type { MushafId } from '../types/mushaf';
import { EDITION_LANGUAGES } from './edition-languages';

const DIGITAL_KHATT_URL =
  'https://raw.githubusercontent.com/DigitalKhatt/digitalkhatt-js/37d0f140511ba87a4a8a05995c5b9d8abd582f3d/apps/site-angular/src';

export const MUSHAF_EDITIONS: (Edition & { id: MushafId })[] = [
  {
    id: 'mushaf-madinah',
    kind: 'mushaf',
    language: EDITION_LANGUAGES.ar,
    name: { en: 'Madinah mushaf', ar: 'مصحف المدينة' },
    publisher: {
      name: { en: 'King Fahd Complex, through Quran Foundation', ar: 'مجمع الملك فهد، عبر Quran Foundation' },
      licence: { en: 'Free use in software, unmodified', ar: 'يُتاح استخدامه في البرامج دون تعديل' },
      url: 'https://qurancomplex.gov.sa',
    },
    delivery: 'npm',
    source: { format: 'madinahPageFonts' },
  },
  {
    id: 'mushaf-indopak',
    kind: 'mushaf',
    language: EDITION_LANGUAGES.ar,
    name: { en: 'IndoPak, 15 lines', ar: 'المصحف الباكستاني' },
    publisher: {
      name: { en: 'DigitalKhatt', ar: 'DigitalKhatt' },
      licence: { en: 'SIL OFL 1.1, MIT', ar: 'SIL OFL 1.1, MIT' },
      url: 'https://github.com/DigitalKhatt/digitalkhatt-js',
    },
    delivery: 'import',
    source: {
      format: 'digitalKhatt',
      font: {
        url: `${DIGITAL_KHATT_URL}/assets/fonts/coretext/DigitalKhattIndoPak.ttf`,
        sha256: '1898ce2f03849f4cb3f25884f33dda35320488227b1fb540dbe83afdab26c32e',
      },
      corpus: {
        url: `${DIGITAL_KHATT_URL}/app/services/indopak/corpus.json`,
        sha256: 'b6462b2f5035f2476a86ac4e15ea7c709814a12a17bc0988afe5f0ace5f23a2c',
      },
      layout: {
        url: `${DIGITAL_KHATT_URL}/app/services/indopak/original.json`,
        sha256: '38d988c44f5db66974ddc1d390ea01f3ff95853b932c44c61895c0ae4ab40783',
      },
    },
  },
];
