export type RamadanRoutes = Record<never, never>;
