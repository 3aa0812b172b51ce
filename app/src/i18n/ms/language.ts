import { createNameList } from '../calendar-names';
import { DECIMAL_POINT, type LanguageDefinition } from '../language-definition';
import catalog from './catalog.json';

export const definition: LanguageDefinition = {
  isRightToLeft: false,
  readsArabic: false,
  defaultTranslationId: 'ms-basmeih',
  defaultTafsirId: 'en-mukhtasar',
  westernNumbers: DECIMAL_POINT,
  detailSeparator: ' · ',
  weekdayListWidth: 'short',
  timeSeparator: ':',
  calendarNames: {
    weekdays: createNameList('Ahad|Isnin|Selasa|Rabu|Khamis|Jumaat|Sabtu', 'Ahd|Isn|Sel|Rab|Kha|Jum|Sab'),
    gregorian: createNameList(
      'Januari|Februari|Mac|April|Mei|Jun|Julai|Ogos|September|Oktober|November|Disember',
      'Jan|Feb|Mac|Apr|Mei|Jun|Jul|Ogo|Sep|Okt|Nov|Dis',
    ),
    hijri: createNameList(
      'Muharam|Safar|Rabiulawal|Rabiulakhir|Jamadilawal|Jamadilakhir|Rejab|Syaaban|Ramadan|Syawal|Zulkaedah|Zulhijah',
      'Muh|Saf|Rab I|Rab II|Jam I|Jam II|Rej|Syb|Ram|Syw|Zulk|Zulh',
    ),
    joinWeekday: (weekday, date) => `${weekday}, ${date}`,
  },
  catalog,
};
