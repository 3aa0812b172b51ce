import { DEFAULT_APP_ICON_ID, type AppIconId } from '../../../app/src/domain/appearance/appearance';
import type { DisplaySettings } from '../../../app/src/domain/settings/display-settings';
import type { AppearanceServices, AppIcon, NativeTheme } from '../../../app/src/services/appearance-services';
import { FakeBackgroundPhoto } from './fake-background-photo';

class FakeNativeTheme implements NativeTheme {
  theme: DisplaySettings['theme'] = 'system';

  setTheme(theme: DisplaySettings['theme']): void {
    this.theme = theme;
  }
}

class FakeAppIcon implements AppIcon {
  iconId: AppIconId = DEFAULT_APP_ICON_ID;
  closesAppOnChange = false;
  isFailing = false;

  getIconId(): AppIconId {
    return this.iconId;
  }

  async setIcon(iconId: AppIconId): Promise<void> {
    if (this.isFailing) throw new Error('setIcon failed: isFailing is true');
    this.iconId = iconId;
  }
}

export interface FakeAppearanceServices extends AppearanceServices {
  nativeTheme: FakeNativeTheme;
  appIcon: FakeAppIcon;
  backgroundPhoto: FakeBackgroundPhoto;
}

export function createFakeAppearanceServices(): FakeAppearanceServices {
  return {
    nativeTheme: new FakeNativeTheme(),
    appIcon: new FakeAppIcon(),
    backgroundPhoto: new FakeBackgroundPhoto(),
    appInfo: { version: '1.0.0 (1)' },
  };
}
