export type RamadanRoutes = {
  Calendar: undefined;
  Ramadan: undefined;
  RamadanTimetable: undefined;
};
