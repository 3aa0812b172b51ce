import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { isExtensionRightToLeft } from '../../domain/widgets/extension-direction';
import { getRemainingEntries, type WidgetSnapshot } from '../../domain/widgets/widget-snapshot';
import type { HomeScreenWidgets } from '../../services/widget-services';
import {
  createIosWidgetProps,
  IOS_COUNTDOWN,
  IOS_WIDGETS,
  type IosLayoutOptions,
} from '../../widgets/ios/widget-definitions';

function getLayoutOptions({ isRightToLeft, timerLocale }: WidgetSnapshot): IosLayoutOptions {
  return { reversesRows: isRightToLeft !== isExtensionRightToLeft(getLocales()), timerLocale };
}

export const iosWidgets: HomeScreenWidgets = {
  platform: 'ios',
  async writeSnapshot(snapshot) {
    const options = getLayoutOptions(snapshot);
    for (const { name, widget } of IOS_WIDGETS) {
      // The widget gallery previews the first entry, so past entries are left out.
      const entries = getRemainingEntries(snapshot.timelines[name], new Date());
      widget.updateTimeline(
        entries.map(({ startTimestamp, content }) => ({
          date: new Date(startTimestamp),
          props: createIosWidgetProps(content, options),
        })),
      );
    }
  },
  requestPin: async () => false,
  async showCountdown(content, snapshot) {
    const props = {
      ...createIosWidgetProps(content, getLayoutOptions(snapshot)),
      content,
      startTimestamp: Date.now(),
    };
    const staleDate = new Date(content.targetTimestamp);
    const activities = IOS_COUNTDOWN.getInstances();
    // An activity lasts 8 hours from its start, so a new one replaces it. Only the foreground can start one.
    if (AppState.currentState === 'background') {
      await Promise.all(activities.map((activity) => activity.update(props, staleDate)));
    } else {
      IOS_COUNTDOWN.start(props, content.url, staleDate);
      await Promise.all(activities.map((activity) => activity.end('immediate')));
    }
  },
  async endCountdown() {
    await Promise.all(IOS_COUNTDOWN.getInstances().map((activity) => activity.end('immediate')));
  },
};
