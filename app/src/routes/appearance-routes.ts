export type AppearanceRoutes = {
  Appearance: undefined;
};
