import { atom } from 'jotai/vanilla';

import { DEFAULT_SUHOOR_ALARM, suhoorAlarmSchema, type SuhoorAlarm } from '../../domain/alerts/suhoor-alarm';
import { createStoredAtom } from '../storage/stored-atoms';
import { requestNotificationPermissionAtom } from './alert-permissions';

export const suhoorAlarmAtom = createStoredAtom({
  key: 'suhoorAlarm',
  version: 1,
  schema: suhoorAlarmSchema,
  defaultValue: DEFAULT_SUHOOR_ALARM,
  isBackedUp: true,
});

export const updateSuhoorAlarmAtom = atom(null, (_get, set, changes: Partial<SuhoorAlarm>) => {
  set(suhoorAlarmAtom, (alarm) => ({ ...alarm, ...changes }));
  if (changes.isEnabled) void set(requestNotificationPermissionAtom);
});
