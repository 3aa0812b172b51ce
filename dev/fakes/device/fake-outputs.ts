import type {
  Clipboard,
  HapticPattern,
  Haptics,
  Logger,
  ScreenWakeLock,
  ShareSheet,
  SystemLinks,
  Toast,
  ViewImageOptions,
} from '../../../app/src/services/device-services';
import { ListenerSet } from '../listener-set';

export class FakeHaptics implements Haptics {
  readonly playedPatterns: HapticPattern[] = [];

  playPattern(pattern: HapticPattern): void {
    this.playedPatterns.push(pattern);
  }
}

export class FakeToast extends ListenerSet<string> implements Toast {
  readonly messages: string[] = [];

  showMessage(message: string): void {
    this.messages.push(message);
    this.notifyListeners(message);
  }
}

export type SharedImage = ViewImageOptions & { view: object };

export class FakeShareSheet extends ListenerSet<string | SharedImage> implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedImages: SharedImage[] = [];
  isFailing = false;

  async shareText(text: string): Promise<void> {
    if (this.isFailing) throw new Error('Share failed: isFailing is true');
    this.sharedTexts.push(text);
    this.notifyListeners(text);
  }

  async shareViewImage(view: object, options: ViewImageOptions): Promise<void> {
    if (this.isFailing) throw new Error('Share failed: isFailing is true');
    this.sharedImages.push({ ...options, view });
    this.notifyListeners({ ...options, view });
  }
}

export class FakeClipboard implements Clipboard {
  text = '';

  async copyText(text: string): Promise<void> {
    this.text = text;
  }
}

export class FakeScreenWakeLock implements ScreenWakeLock {
  lockCount = 0;

  acquireLock(): () => void {
    this.lockCount++;
    return () => void this.lockCount--;
  }
}

export class FakeSystemLinks implements SystemLinks {
  settingsOpenCount = 0;
  readonly openedUrls: string[] = [];

  openAppSettings = async (): Promise<void> => void this.settingsOpenCount++;

  openUrl = async (url: string): Promise<void> => void this.openedUrls.push(url);
}

export interface LogEntry {
  message: string;
  cause: unknown;
}

export class FakeLogger implements Logger {
  readonly errors: LogEntry[] = [];
  readonly warnings: LogEntry[] = [];

  logError(message: string, cause: unknown): void {
    this.errors.push({ message, cause });
  }

  logWarning(message: string, cause: unknown): void {
    this.warnings.push({ message, cause });
  }
}
