import { atom } from 'jotai/vanilla';

import type { AlertPermissions } from '../../domain/alerts/alert-permissions';
import { servicesAtom } from '../core/services';

/** Null until the first read. */
export const alertPermissionsAtom = atom<AlertPermissions | null>(null);

export const refreshAlertPermissionsAtom = atom(null, async (get, set): Promise<AlertPermissions> => {
  const permissions = await get(servicesAtom).alertPermissions.getPermissions();
  set(alertPermissionsAtom, permissions);
  return permissions;
});

/** Shows the system's dialog, unless the permission is already granted or permanently denied. */
export const requestNotificationPermissionAtom = atom(null, async (get, set): Promise<AlertPermissions> => {
  const permissions = await set(refreshAlertPermissionsAtom);
  if (permissions.notifications !== 'requestable') return permissions;
  await get(servicesAtom).alertPermissions.requestNotifications();
  return set(refreshAlertPermissionsAtom);
});

export const requestExactAlarmsAtom = atom(null, async (get, set): Promise<AlertPermissions> => {
  await get(servicesAtom).alertPermissions.requestExactAlarms();
  return set(refreshAlertPermissionsAtom);
});
