/** The sources that About credits, by section. Where `licence` is null, the translated credit states the terms. */
export const CONTENT_SOURCES = {
  quran: [
    { id: 'quranText', licence: null, url: 'https://qurancomplex.gov.sa' },
    { id: 'searchText', licence: 'CC BY 3.0', url: 'https://tanzil.net' },
    { id: 'sharedText', licence: null, url: 'https://qul.tarteel.ai' },
    { id: 'mushafLayout', licence: 'MIT', url: 'https://github.com/adelpro/open-quran-view' },
    { id: 'quranIndex', licence: 'MIT', url: 'https://quran-center.github.io/quran-meta' },
  ],
  adhkar: [
    { id: 'hadith', licence: null, url: 'https://github.com/fawazahmed0/hadith-api' },
    { id: 'selection', licence: null, url: null },
    { id: 'meanings', licence: null, url: null },
  ],
  prayer: [
    { id: 'prayerTimes', licence: 'MIT', url: 'https://github.com/batoulapps/adhan-js' },
    { id: 'methods', licence: 'MPL 2.0', url: 'https://github.com/MihrabHQ/mihrab-methods' },
    { id: 'hijriCalendar', licence: 'Apache 2.0', url: 'https://github.com/adobe/react-spectrum' },
    {
      id: 'hijriMonths',
      licence: 'CC BY 4.0, MPL 2.0',
      url: 'https://github.com/abualif120/malaysia-waktu-solat-dataset',
    },
    { id: 'cities', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
    { id: 'borders', licence: 'ISC', url: 'https://github.com/rapideditor/country-coder' },
    { id: 'timeZoneRules', licence: 'MIT', url: 'https://momentjs.com/timezone' },
    { id: 'timeZones', licence: 'CC0, ODbL', url: 'https://github.com/photostructure/tz-lookup' },
    { id: 'magneticModel', licence: 'MIT', url: 'https://github.com/dpyeates/magvar' },
  ],
  design: [
    { id: 'fonts', licence: 'SIL OFL 1.1', url: 'https://openfontlicense.org' },
    { id: 'icons', licence: 'MIT', url: 'https://phosphoricons.com' },
    { id: 'artwork', licence: null, url: null },
    { id: 'software', licence: 'MIT, ISC, Apache 2.0', url: 'https://github.com/expo/expo' },
  ],
} as const;

export const SOURCE_SECTION_IDS = ['quran', 'adhkar', 'prayer', 'design'] as const;
