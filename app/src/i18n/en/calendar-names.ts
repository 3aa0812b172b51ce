import { createNameList, type CalendarNames } from '../calendar-names';

export const englishCalendarNames: CalendarNames = {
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
  weekdaySeparator: ', ',
};
