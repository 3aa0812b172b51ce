interface NameList {
  long: string[];
  short: string[];
}

export interface CalendarNames {
  weekdays: NameList;
  gregorian: NameList;
  hijri: NameList;
  joinWeekday: (weekday: string, date: string) => string;
}

export function createNameList(longNames: string, shortNames = longNames): NameList {
  return { long: longNames.split('|'), short: shortNames.split('|') };
}
