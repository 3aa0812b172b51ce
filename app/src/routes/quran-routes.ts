export type QuranRoutes = Record<never, never>;
