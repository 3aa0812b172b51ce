export type AppearanceRoutes = {
  Appearance: undefined;
  About: undefined;
  Sources: undefined;
};
