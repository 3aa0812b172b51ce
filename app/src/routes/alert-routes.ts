export type AlertRoutes = Record<never, never>;
