import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import {
  getWidgetContent,
  WIDGET_NAMES,
  type WidgetName,
  type WidgetSnapshot,
} from '../../domain/widgets/widget-snapshot';
import type { Logger } from '../../services/device-services';
import type { HomeScreenWidgets } from '../../services/widget-services';
import { renderAndroidWidget } from '../../widgets/android/render-android-widget';
import { deviceOnlyStorage } from '../backup/device-only-storage';

/** Change the version with the shape of WidgetSnapshot: after an update, the handler can run before the app. */
const SNAPSHOT_KEY = 'widgets/snapshot-v1';

/** Version 1.0.0 stored the snapshot here in AsyncStorage, which the system backs up. */
const LEGACY_SNAPSHOT_KEY = 'widgets/snapshot-v1';

/** Resolves to null for a missing or unreadable snapshot, so that a prompt replaces the previous image. */
async function readSnapshot(logger: Logger): Promise<WidgetSnapshot | null> {
  try {
    const [entry] = await deviceOnlyStorage.readEntries(SNAPSHOT_KEY);
    return entry ? (JSON.parse(entry[1]) as WidgetSnapshot) : null;
  } catch (error) {
    logger.logWarning(`Reading key=${SNAPSHOT_KEY} failed`, error);
    return null;
  }
}

function renderCurrentContent(snapshot: WidgetSnapshot | null, widgetInfo: WidgetInfo): WidgetRepresentation {
  const content = getWidgetContent(snapshot, widgetInfo.widgetName as WidgetName, new Date());
  return renderAndroidWidget(content, widgetInfo, snapshot?.isRightToLeft ?? false);
}

export const androidWidgets: HomeScreenWidgets = {
  platform: 'android',
  async writeSnapshot(snapshot) {
    // The city and the times reveal the GPS position, so no copy may stay in a storage that is backed up.
    await deviceOnlyStorage.writeEntries([[SNAPSHOT_KEY, JSON.stringify(snapshot)]]);
    await AsyncStorage.removeItem(LEGACY_SNAPSHOT_KEY);
    await Promise.all(
      WIDGET_NAMES.map((widgetName) =>
        requestWidgetUpdate({
          widgetName,
          renderWidget: (widgetInfo) => renderCurrentContent(snapshot, widgetInfo),
        }),
      ),
    );
  },
  requestPin: (widgetName) => requestPinWidget({ widgetName }),
  showCountdown: async () => undefined,
  endCountdown: async () => undefined,
};

/**
 * Registers the headless task that Android starts when a widget is added, resized or due for a refresh. The task
 * draws the widget, then awaits `onRedraw`.
 */
export function registerAndroidWidgetHandler(logger: Logger, onRedraw: () => Promise<void>): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(renderCurrentContent(await readSnapshot(logger), widgetInfo));
    await onRedraw().catch((error: unknown) => logger.logError('onRedraw of the widget task failed', error));
  });
}
