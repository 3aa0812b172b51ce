export type JournalRoutes = {
  Journal: undefined;
  JournalFasts: undefined;
  JournalOwedFasts: undefined;
  JournalOwedPrayers: undefined;
  JournalSettings: undefined;
};
