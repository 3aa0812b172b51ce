import { useAtomValue, useSetAtom } from 'jotai/react';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isOptionalPrayerOffered } from '../../domain/journal/day-counts';
import { listFastChoices } from '../../domain/journal/fast-rules';
import {
  FAST_STATUSES,
  setActivity,
  type FastStatus,
  type JournalDay,
} from '../../domain/journal/journal-day';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { logJournalDayAtom } from '../../state/journal/journal-records';
import { optionalPrayersAtom } from '../../state/journal/journal-settings';
import { useLocale } from '../../state/settings/locale';
import { Chip } from '../../ui/controls/chip';
import { Touchable } from '../../ui/controls/touchable';
import { CONTROL_ROW_STYLE } from '../../ui/lists/control-row-content';
import { ListSection } from '../../ui/lists/list-section';
import { ROW_STYLE, RowContent } from '../../ui/lists/row-content';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { CHOICE_SIZE, PrayerMark } from './prayer-mark';

/** Pressing the selected one of `choices` removes it. */
function FastRow({ day, choices }: { day: JournalDay; choices: FastStatus[] }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const logDay = useSetAtom(logJournalDayAtom);
  const toggleFast = (fast: FastStatus): void =>
    logDay(day.date, (stored) => ({ ...stored, fast: stored.fast === fast ? undefined : fast }));
  return (
    <View style={CONTROL_ROW_STYLE}>
      <Text scale={1.05} style={styles.title}>
        {t('journal.rows.fast')}
      </Text>
      <View role="radiogroup" aria-label={t('journal.rows.fast')} style={styles.chips}>
        {choices.map((fast) => (
          <Chip
            key={fast}
            role="radio"
            label={t(`journal.fasts.statuses.${fast}`)}
            icon={fast === day.fast ? CheckIcon : PlusIcon}
            isSelected={fast === day.fast}
            onPress={() => toggleFast(fast)}
            style={[styles.chip, fast !== day.fast && styles.unselected]}
          />
        ))}
      </View>
    </View>
  );
}

/** The optional prayers and the fast that can be logged on `day`. */
export function ExtraLogSection({ day }: { day: JournalDay }): ReactNode {
  const { t } = useLocale();
  const hijriCalendar = useAtomValue(hijriCalendarAtom);
  const logDay = useSetAtom(logJournalDayAtom);
  const prayers = useAtomValue(optionalPrayersAtom).filter((prayer) =>
    isOptionalPrayerOffered(prayer, day.date, hijriCalendar),
  );
  const offeredFasts = listFastChoices(day.date, hijriCalendar);
  const fastChoices = FAST_STATUSES.filter((fast) => fast === day.fast || offeredFasts.includes(fast));
  if (prayers.length === 0 && fastChoices.length === 0) return null;
  return (
    <ListSection>
      {prayers.map((prayer) => {
        const isPrayed = day.activities.includes(prayer);
        return (
          <Touchable
            key={prayer}
            role="checkbox"
            aria-checked={isPrayed}
            isRepeatable={false}
            onPress={() => logDay(day.date, (stored) => setActivity(stored, prayer, !isPrayed))}
            style={ROW_STYLE}
          >
            <RowContent title={t(`journal.optionalPrayers.${prayer}`)} />
            <PrayerMark kind={isPrayed ? 'onTime' : 'open'} size={CHOICE_SIZE} />
          </Touchable>
        );
      })}
      {fastChoices.length > 0 && <FastRow day={day} choices={fastChoices} />}
    </ListSection>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  title: { flexGrow: 1 },
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { paddingHorizontal: 12 },
  unselected: { borderColor: colors.outline },
}));
