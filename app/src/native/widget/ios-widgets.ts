import { LANGUAGES } from '@remembrance/content/types/language';
import { getLocales } from 'expo-localization';

import { getRemainingEntries } from '../../domain/widgets/widget-snapshot';
import type { HomeScreenWidgets } from '../../services/widget-services';
import { createIosWidgetProps, IOS_WIDGETS } from '../../widgets/ios/widget-definitions';

/** The widget extension takes the direction of the first system language that it has a localization for. */
function isExtensionRightToLeft(): boolean {
  const locale = getLocales().find(({ languageCode }) =>
    LANGUAGES.some((language) => language === languageCode),
  );
  return locale?.textDirection === 'rtl';
}

export const iosWidgets: HomeScreenWidgets = {
  platform: 'ios',
  async writeSnapshot({ timelines, isRightToLeft, usesArabicIndicDigits }) {
    const options = { reversesRows: isRightToLeft !== isExtensionRightToLeft(), usesArabicIndicDigits };
    for (const { name, widget } of IOS_WIDGETS) {
      // The widget gallery previews the first entry, so past entries are left out.
      const entries = getRemainingEntries(timelines[name], new Date());
      widget.updateTimeline(
        entries.map(({ startTimestamp, content }) => ({
          date: new Date(startTimestamp),
          props: createIosWidgetProps(content, options),
        })),
      );
    }
  },
  requestPin: async () => false,
};
