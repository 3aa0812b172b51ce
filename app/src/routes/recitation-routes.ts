export type RecitationRoutes = Record<never, never>;
