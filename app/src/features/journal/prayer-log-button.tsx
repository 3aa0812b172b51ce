import { useAtomValue, useSetAtom } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { isSamePrayer } from '../../domain/journal/day-counts';
import type { PrayerReference } from '../../domain/notifications/notification-request';
import { latestPrayerAtom, togglePrayerAtom } from '../../state/journal/prayer-log';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Sheet } from '../../ui/sheets/sheet';
import { PrayerLogChoices } from './prayer-log-choices';
import { MARK_TARGET_STYLE, PrayerMark } from './prayer-mark';
import { usePrayerLog } from './use-prayer-log';

/** The mark beside a prayer's time. A press logs the prayer or undoes that; a long press offers every status. */
export function PrayerLogButton(reference: PrayerReference): ReactNode {
  const { t, formatWeekdayAndDate } = useLocale();
  const { prayerName, status, canLog } = usePrayerLog(reference);
  const isCurrent = isSamePrayer(reference, useAtomValue(latestPrayerAtom));
  const togglePrayer = useSetAtom(togglePrayerAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = (): void => setIsSheetVisible(true);
  const closeSheet = (): void => setIsSheetVisible(false);
  if (!canLog) {
    return (
      <View style={MARK_TARGET_STYLE}>
        <PrayerMark kind="upcoming" />
      </View>
    );
  }
  return (
    <>
      <Touchable
        role="checkbox"
        aria-checked={status !== undefined}
        aria-label={t(status ? `journal.prayerFacts.${status}` : 'journal.logPrayer', { prayer: prayerName })}
        accessibilityActions={[{ name: 'chooseStatus', label: t('journal.chooseStatus') }]}
        onAccessibilityAction={openSheet}
        isRepeatable={false}
        onPress={() => togglePrayer(reference)}
        onLongPress={openSheet}
        style={MARK_TARGET_STYLE}
      >
        <PrayerMark kind={status ?? (isCurrent ? 'current' : 'open')} />
      </Touchable>
      <Sheet
        isVisible={isSheetVisible}
        title={prayerName}
        subtitle={formatWeekdayAndDate(reference.date)}
        onClose={closeSheet}
      >
        <PrayerLogChoices reference={reference} onChosen={closeSheet} />
      </Sheet>
    </>
  );
}
