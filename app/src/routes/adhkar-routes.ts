export type AdhkarRoutes = Record<never, never>;
