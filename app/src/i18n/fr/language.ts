import { createNameList } from '../calendar-names';
import { DECIMAL_COMMA, type LanguageDefinition } from '../language-definition';
import catalog from './catalog.json';

export const definition: LanguageDefinition = {
  isRightToLeft: false,
  readsArabic: false,
  defaultTranslationId: 'fr-hamidullah',
  defaultTafsirId: 'en-mukhtasar',
  westernNumbers: { ...DECIMAL_COMMA, groupSeparator: '\u00a0' },
  detailSeparator: ' · ',
  weekdayListWidth: 'short',
  timeSeparator: ':',
  calendarNames: {
    weekdays: createNameList(
      'dimanche|lundi|mardi|mercredi|jeudi|vendredi|samedi',
      'dim.|lun.|mar.|mer.|jeu.|ven.|sam.',
    ),
    gregorian: createNameList(
      'janvier|février|mars|avril|mai|juin|juillet|août|septembre|octobre|novembre|décembre',
      'janv.|févr.|mars|avr.|mai|juin|juil.|août|sept.|oct.|nov.|déc.',
    ),
    hijri: createNameList(
      'Mouharram|Safar|Rabi‘ al-awwal|Rabi‘ ath-thani|Joumada al-oula|Joumada ath-thania|Rajab|Cha‘ban|Ramadan|Chawwal|Dhou al-qi‘da|Dhou al-hijja',
      'Mouh.|Saf.|Rab. I|Rab. II|Jou. I|Jou. II|Raj.|Cha‘.|Ram.|Chaw.|Qi‘d.|Hij.',
    ),
    joinWeekday: (weekday, date) => `${weekday} ${date}`,
  },
  catalog,
};
