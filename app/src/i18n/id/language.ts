import { createNameList } from '../calendar-names';
import { DECIMAL_COMMA, type LanguageDefinition } from '../language-definition';
import catalog from './catalog.json';

export const definition: LanguageDefinition = {
  isRightToLeft: false,
  readsArabic: false,
  defaultTranslationId: 'id-kemenag',
  defaultTafsirId: 'id-ringkas',
  westernNumbers: DECIMAL_COMMA,
  detailSeparator: ' · ',
  weekdayListWidth: 'short',
  timeSeparator: '.',
  calendarNames: {
    weekdays: createNameList('Ahad|Senin|Selasa|Rabu|Kamis|Jumat|Sabtu', 'Ahd|Sen|Sel|Rab|Kam|Jum|Sab'),
    gregorian: createNameList(
      'Januari|Februari|Maret|April|Mei|Juni|Juli|Agustus|September|Oktober|November|Desember',
      'Jan|Feb|Mar|Apr|Mei|Jun|Jul|Agu|Sep|Okt|Nov|Des',
    ),
    hijri: createNameList(
      'Muharam|Safar|Rabiulawal|Rabiulakhir|Jumadilawal|Jumadilakhir|Rajab|Syakban|Ramadan|Syawal|Zulkaidah|Zulhijah',
      'Muh|Saf|Rab I|Rab II|Jum I|Jum II|Raj|Syak|Ram|Syaw|Zulk|Zulh',
    ),
    joinWeekday: (weekday, date) => `${weekday}, ${date}`,
  },
  catalog,
};
