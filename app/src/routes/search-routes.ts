export type SearchRoutes = {
  Search: undefined;
  /** Finds only adhkar and their categories. */
  AdhkarSearch: undefined;
};
