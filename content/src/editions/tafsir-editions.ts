import type { Edition } from '../types/edition';
import { EDITION_LANGUAGES } from './edition-languages';
import { KEMENAG, TAFSIR_CENTER, TANZIL } from './publishers';

const MUKHTASAR_URL =
  'https://raw.githubusercontent.com/Abdullah-Qatan-AQ/al-moshaf-data/50a2d2f8649687cc97b24b8b982964502b1255e8/tafsir';

export const TAFSIR_EDITIONS: Edition[] = [
  {
    id: 'ar-muyassar',
    kind: 'tafsir',
    language: EDITION_LANGUAGES.ar,
    name: { en: 'Tafsir al-Muyassar', ar: 'التفسير الميسّر' },
    publisher: TANZIL,
    delivery: 'bundled',
    source: {
      format: 'tanzil',
      filePath: 'json/ar/tanzil-muyassar.json',
      sha256: 'efcc23d2030bc3029ee75d008218790c5362b50ad06e9daca6ab246128fcccba',
    },
  },
  {
    id: 'ar-jalalayn',
    kind: 'tafsir',
    language: EDITION_LANGUAGES.ar,
    name: { en: 'Tafsir al-Jalalayn', ar: 'تفسير الجلالين' },
    publisher: TANZIL,
    delivery: 'bundled',
    source: {
      format: 'tanzil',
      filePath: 'json/ar/tanzil-jalalayn.json',
      sha256: '8736d00c8d5e68962fd3e87c1718fda0ce913c4a096cbee8f5db2c316b070d88',
    },
  },
  {
    id: 'ar-mukhtasar',
    kind: 'tafsir',
    language: EDITION_LANGUAGES.ar,
    name: { en: 'Tafsir al-Mukhtasar', ar: 'المختصر في التفسير' },
    publisher: TAFSIR_CENTER,
    delivery: 'import',
    source: {
      format: 'tafsirCenter',
      url: `${MUKHTASAR_URL}/ar-mukhtasar.json`,
      sha256: 'a9e2646ae61a63a13a6292266f6eda2c913580995b7aea3037f149cb506b8e5c',
    },
  },
  {
    id: 'en-mukhtasar',
    kind: 'tafsir',
    language: EDITION_LANGUAGES.en,
    name: { en: 'Tafsir al-Mukhtasar', ar: 'المختصر في التفسير' },
    publisher: TAFSIR_CENTER,
    delivery: 'import',
    source: {
      format: 'tafsirCenter',
      url: `${MUKHTASAR_URL}/en-mukhtasar.json`,
      sha256: '7ba44b143ef4d855363a8d5b2af2b1d5a0c9486f9ed7476210d4e480c0fa7be0',
    },
  },
  {
    id: 'id-ringkas',
    kind: 'tafsir',
    language: EDITION_LANGUAGES.id,
    name: { en: 'Tafsir Ringkas Kemenag', ar: 'التفسير الوجيز' },
    publisher: KEMENAG,
    delivery: 'npm',
    source: { format: 'kemenag', field: 'tafsir' },
  },
  {
    id: 'ru-sadi',
    kind: 'tafsir',
    language: EDITION_LANGUAGES.ru,
    name: { en: 'Tafsir as-Sa‘di', ar: 'تفسير السعدي' },
    publisher: TANZIL,
    delivery: 'npm',
    source: {
      format: 'tanzil',
      filePath: 'json/ru/tanzil-kuliev-alsaadi.json',
      sha256: 'ccc898cfafc9aca632e7f1c21eb6ffc46c11f87e970af6159910298d1e678e3f',
    },
  },
];
