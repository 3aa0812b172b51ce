export type WidgetRoutes = Record<never, never>;
