export type RamadanRoutes = {
  Ramadan: undefined;
  RamadanTimetable: undefined;
};
