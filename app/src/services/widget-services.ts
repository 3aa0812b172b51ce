import type { NextPrayerContent, WidgetName, WidgetSnapshot } from '../domain/widgets/widget-snapshot';

export interface HomeScreenWidgets {
  platform: 'ios' | 'android';
  /** Stores `snapshot` where the widgets read it, and redraws them. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Opens the launcher's prompt to add a widget. Resolves to false where there is none, as on iOS. */
  requestPin(name: WidgetName): Promise<boolean>;
  /** Shows `content` of `snapshot` as the Live Activity of iOS. Rejects if the user has disallowed those. */
  showCountdown(content: NextPrayerContent, snapshot: WidgetSnapshot): Promise<void>;
  endCountdown(): Promise<void>;
}

export interface WidgetServices {
  widgets: HomeScreenWidgets;
}
