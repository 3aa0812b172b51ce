export type WidgetRoutes = { Widgets: undefined };
