import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { getWidgetContent } from '../../domain/widgets/widget-snapshot';
import { nowAtom } from '../core/device';
import { createSerialQueue } from '../core/serial-queue';
import { servicesAtom } from '../core/services';
import { createStoredAtom } from '../storage/stored-atoms';
import { widgetSnapshotAtom } from './widget-snapshot';

/** The Live Activity of iOS. */
export const isCountdownEnabledAtom = createStoredAtom({
  key: 'isCountdownEnabled',
  version: 1,
  schema: v.boolean(),
  defaultValue: false,
  isBackedUp: true,
});

/** What the countdown shows now, or null while it is off or has no prayer to count down to. */
export const countdownContentAtom = atom((get) => {
  if (!get(isCountdownEnabledAtom)) return null;
  const content = getWidgetContent(get(widgetSnapshotAtom), 'NextPrayerWidget', get(nowAtom));
  return content.kind === 'nextPrayer' ? content : null;
});

/** True if iOS refused the latest countdown, as it does while Live Activities are off in its settings. */
export const isCountdownRefusedAtom = atom(false);

const queueAtom = atom(createSerialQueue);

export const synchronizeCountdownAtom = atom(null, (get, set) =>
  get(queueAtom).enqueueTask(async () => {
    const { widgets, logger } = get(servicesAtom);
    try {
      const content = get(countdownContentAtom);
      await (content ? widgets.showCountdown(content, get(widgetSnapshotAtom)) : widgets.endCountdown());
      set(isCountdownRefusedAtom, false);
    } catch (error) {
      logger.logWarning('Updating the Live Activity failed', error);
      set(isCountdownRefusedAtom, true);
    }
  }),
);
