import { atom } from 'jotai/vanilla';

import { hasOffsets, NO_OFFSETS } from '../../domain/prayer/prayer-settings';
import { pushUndoAtom } from '../core/undo';
import { localeAtom } from '../settings/locale';
import { prayerSettingsAtom, updatePrayerSettingsAtom } from '../settings/settings';

export const resetOffsetsAtom = atom(null, (get, set) => {
  const settings = get(prayerSettingsAtom);
  // The second press of a double tap must not become the change that Undo reverts.
  if (!hasOffsets(settings)) return;
  set(updatePrayerSettingsAtom, { offsets: NO_OFFSETS });
  set(pushUndoAtom, {
    message: get(localeAtom).t('prayer.offset.resetDone'),
    undoChange: () => set(updatePrayerSettingsAtom, { offsets: settings.offsets }),
  });
});
