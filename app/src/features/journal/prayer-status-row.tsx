import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PRAYER_STATUSES } from '../../domain/journal/journal-day';
import type { PrayerReference } from '../../domain/notifications/notification-request';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { CONTROL_ROW_STYLE, ControlRowContent } from '../../ui/lists/control-row-content';
import { createStylesHook } from '../../ui/theme';
import { MARK_TARGET_STYLE, StatusChoiceMark } from './prayer-mark';
import { usePrayerLog } from './use-prayer-log';

/** One prayer of a day, with its four statuses as icons. Pressing the selected one removes it. */
export function PrayerStatusRow(reference: PrayerReference): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const { prayerName, status, canLog, toggleStatus } = usePrayerLog(reference);
  const unloggedText = t(canLog ? 'journal.notLogged' : 'journal.notBegun');
  return (
    <View style={CONTROL_ROW_STYLE}>
      <ControlRowContent
        title={prayerName}
        subtitle={status ? t(`journal.statuses.${status}`) : unloggedText}
      />
      {canLog && (
        <View style={styles.choices}>
          {PRAYER_STATUSES.map((choice) => (
            <Touchable
              key={choice}
              role="radio"
              aria-checked={choice === status}
              aria-label={t(`journal.prayerFacts.${choice}`, { prayer: prayerName })}
              onPress={() => toggleStatus(choice)}
              style={MARK_TARGET_STYLE}
            >
              <StatusChoiceMark status={choice} isSelected={choice === status} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  choices: { flexDirection: 'row', gap: hasLargeText ? 14 : 0 },
}));
