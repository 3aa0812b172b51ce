export type CardRoutes = Record<never, never>;
