import type {
  NextPrayerContent,
  WidgetName,
  WidgetSnapshot,
} from '../../../app/src/domain/widgets/widget-snapshot';
import type { HomeScreenWidgets } from '../../../app/src/services/widget-services';

class FakeWidgets implements HomeScreenWidgets {
  platform: HomeScreenWidgets['platform'] = 'ios';
  snapshot: WidgetSnapshot | null = null;
  writeCount = 0;
  countdown: NextPrayerContent | null = null;
  allowsCountdown = true;
  launcherSupportsPinning = true;
  readonly pinnedNames: WidgetName[] = [];

  async writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshot = snapshot;
    this.writeCount += 1;
  }

  async requestPin(name: WidgetName): Promise<boolean> {
    const isAccepted = this.platform === 'android' && this.launcherSupportsPinning;
    if (isAccepted) this.pinnedNames.push(name);
    return isAccepted;
  }

  async showCountdown(content: NextPrayerContent): Promise<void> {
    if (!this.allowsCountdown) throw new Error('Live Activities are disabled: allowsCountdown is false');
    this.countdown = content;
  }

  async endCountdown(): Promise<void> {
    this.countdown = null;
  }
}

export interface FakeWidgetServices {
  widgets: FakeWidgets;
}

export function createFakeWidgetServices(): FakeWidgetServices {
  return { widgets: new FakeWidgets() };
}
