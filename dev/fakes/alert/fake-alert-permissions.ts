import type { AlertPermissions } from '../../../app/src/domain/alerts/alert-permissions';
import type { AlertPermissionService } from '../../../app/src/services/alert-services';

export class FakeAlertPermissions implements AlertPermissionService, AlertPermissions {
  notifications: AlertPermissions['notifications'] = 'granted';
  allowsSound = true;
  silencedChannelIds: string[] = [];
  allowsExactAlarms = true;
  isBatteryOptimized = false;
  /** The user's answer to each request. */
  grantsRequests = true;

  async getPermissions(): Promise<AlertPermissions> {
    const { notifications, allowsSound, silencedChannelIds, allowsExactAlarms, isBatteryOptimized } = this;
    return { notifications, allowsSound, silencedChannelIds, allowsExactAlarms, isBatteryOptimized };
  }

  async requestNotifications(): Promise<void> {
    if (this.notifications === 'requestable') this.notifications = this.grantsRequests ? 'granted' : 'denied';
  }

  async requestExactAlarms(): Promise<void> {
    this.allowsExactAlarms ||= this.grantsRequests;
  }
}
