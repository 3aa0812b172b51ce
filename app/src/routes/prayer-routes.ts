import type { CalendarSystem } from '../domain/calendar/calendar-month';

export type PrayerRoutes = {
  Timetable: { calendar?: CalendarSystem } | undefined;
  Qibla: undefined;
  Location: undefined;
  Coordinates: undefined;
  TimeZone: undefined;
  CalculationSettings: undefined;
  MethodSettings: undefined;
  MosqueSettings: undefined;
  MyMosque: undefined;
  TimetableImport: undefined;
  HijriSettings: undefined;
  LanguageSettings: undefined;
};
