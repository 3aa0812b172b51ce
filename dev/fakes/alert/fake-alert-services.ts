import { getToneFileName, TONE_IDS } from '../../../app/src/domain/alerts/tones';
import type { AlertServices } from '../../../app/src/services/alert-services';
import type { FakeDeviceServices } from '../device/fake-device-services';
import { FakeAlertPermissions } from './fake-alert-permissions';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { FakeNotificationCenter } from './fake-notification-center';

export interface FakeAlertServices extends AlertServices {
  notifications: FakeNotificationCenter;
  alertPermissions: FakeAlertPermissions;
}

/** An iPhone that allows notifications, with the sounds of a build that has no imported adhan. */
export function createFakeAlertServices({ clock }: FakeDeviceServices): FakeAlertServices {
  return {
    notifications: new FakeNotificationCenter(clock),
    alertPermissions: new FakeAlertPermissions(),
    bundledSounds: {
      fileNames: TONE_IDS.map(getToneFileName),
      getUri: (fileName) => `file:///bundle/${fileName}`,
    },
    DateTimePicker: FakeDateTimePicker,
  };
}
