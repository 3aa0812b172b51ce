import type { AppIconId } from '../domain/appearance/appearance';
import type { DisplaySettings } from '../domain/settings/display-settings';

export interface NativeTheme {
  /** Sets the color scheme of system views inside the app: keyboards, pickers and dialogs. */
  setTheme(theme: DisplaySettings['theme']): void;
}

export interface AppIcon {
  /** Android closes an app whose launcher entry is replaced. */
  closesAppOnChange: boolean;
  getIconId(): AppIconId;
  setIcon(iconId: AppIconId): Promise<void>;
}

/** Holds at most one photo. */
export interface BackgroundPhoto {
  findPhotoUri(): string | null;
  /**
   * Opens the system's picker and replaces the stored photo with a copy that is downscaled to the screen.
   * Resolves to false if the user cancels. Rejects, keeping the stored photo, if the new one is unreadable.
   */
  pickPhoto(): Promise<boolean>;
  deletePhoto(): void;
}

export interface AppearanceServices {
  nativeTheme: NativeTheme;
  appIcon: AppIcon;
  backgroundPhoto: BackgroundPhoto;
  appInfo: { version: string };
}
