import { createNameList } from '../calendar-names';
import { DECIMAL_POINT, type LanguageDefinition } from '../language-definition';
import { englishCatalog } from './catalog';

export const definition: LanguageDefinition = {
  isRightToLeft: false,
  readsArabic: false,
  defaultTranslationId: 'en-sahih',
  defaultTafsirId: 'en-mukhtasar',
  westernNumbers: DECIMAL_POINT,
  detailSeparator: ' · ',
  weekdayListWidth: 'short',
  timeSeparator: ':',
  calendarNames: {
    weekdays: createNameList(
      'Sunday|Monday|Tuesday|Wednesday|Thursday|Friday|Saturday',
      'Sun|Mon|Tue|Wed|Thu|Fri|Sat',
    ),
    gregorian: createNameList(
      'January|February|March|April|May|June|July|August|September|October|November|December',
      'Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec',
    ),
    hijri: createNameList(
      'Muharram|Safar|Rabi‘ al-Awwal|Rabi‘ al-Akhir|Jumada al-Ula|Jumada al-Akhirah|Rajab|Sha‘ban|Ramadan|Shawwal|Dhul-Qa‘dah|Dhul-Hijjah',
      'Muh|Saf|Rab I|Rab II|Jum I|Jum II|Raj|Sha|Ram|Shaw|Qa‘d|Hijj',
    ),
    joinWeekday: (weekday, date) => `${weekday}, ${date}`,
  },
  catalog: englishCatalog,
};
