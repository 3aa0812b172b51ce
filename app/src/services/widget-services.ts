import type { WidgetName, WidgetSnapshot } from '../domain/widgets/widget-snapshot';

export interface HomeScreenWidgets {
  platform: 'ios' | 'android';
  /** Stores `snapshot` where the widgets read it, and redraws them. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Opens the launcher's prompt to add a widget. Resolves to false where there is none, as on iOS. */
  requestPin(name: WidgetName): Promise<boolean>;
}

export interface WidgetServices {
  widgets: HomeScreenWidgets;
}
