export type AppearanceServices = object;
