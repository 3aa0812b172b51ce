import { createNameList } from '../calendar-names';
import { DECIMAL_COMMA, type LanguageDefinition } from '../language-definition';
import catalog from './catalog.json';

export const definition: LanguageDefinition = {
  isRightToLeft: false,
  readsArabic: false,
  defaultTranslationId: 'tr-yazir',
  defaultTafsirId: 'en-mukhtasar',
  westernNumbers: DECIMAL_COMMA,
  detailSeparator: ' · ',
  weekdayListWidth: 'short',
  timeSeparator: ':',
  calendarNames: {
    weekdays: createNameList(
      'Pazar|Pazartesi|Salı|Çarşamba|Perşembe|Cuma|Cumartesi',
      'Paz|Pzt|Sal|Çar|Per|Cum|Cmt',
    ),
    gregorian: createNameList(
      'Ocak|Şubat|Mart|Nisan|Mayıs|Haziran|Temmuz|Ağustos|Eylül|Ekim|Kasım|Aralık',
      'Oca|Şub|Mar|Nis|May|Haz|Tem|Ağu|Eyl|Eki|Kas|Ara',
    ),
    hijri: createNameList(
      'Muharrem|Safer|Rebiülevvel|Rebiülahir|Cemaziyelevvel|Cemaziyelahir|Recep|Şaban|Ramazan|Şevval|Zilkade|Zilhicce',
      'Muh|Saf|Reb I|Reb II|Cem I|Cem II|Rec|Şab|Ram|Şev|Zilk|Zilh',
    ),
    joinWeekday: (weekday, date) => `${date} ${weekday}`,
  },
  catalog,
};
