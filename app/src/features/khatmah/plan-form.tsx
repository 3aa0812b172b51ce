import { JUZ_COUNT } from '@remembrance/content/quran/quran-format';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { parseIntegerInput } from '../../domain/input/parse-number-input';
import {
  createPlan,
  createRamadanGoal,
  khatmahGoalSchema,
  MAX_KHATMAH_DAY_COUNT,
  type KhatmahGoal,
} from '../../domain/khatmah/khatmah-plan';
import { calculateProgress, type KhatmahProgress } from '../../domain/khatmah/khatmah-progress';
import { khatmahContextAtom } from '../../state/khatmah/khatmah';
import { startKhatmahAtom } from '../../state/khatmah/khatmah-actions';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { TextField } from '../../ui/controls/text-field';
import { ChoiceRow } from '../../ui/lists/choice-row';
import { ListSection } from '../../ui/lists/list-section';
import { StarDivider } from '../../ui/ornaments/star-divider';
import { ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';
import { GAP } from '../../ui/tokens/layout';

const DEFAULT_DAY_COUNT = 30;
const MIN_SUGGESTED_DAY_COUNT = 7;
const SUGGESTED_DAY_COUNTS = [MIN_SUGGESTED_DAY_COUNT, 15, DEFAULT_DAY_COUNT, 60];

/** In Ramadan, the default plan ends with the month, unless too few of its days remain. */
function getDefaultKind(daysToRamadanEnd: number): KhatmahGoal['kind'] {
  return daysToRamadanEnd >= MIN_SUGGESTED_DAY_COUNT && daysToRamadanEnd <= DEFAULT_DAY_COUNT
    ? 'ramadan'
    : 'days';
}

/** `preview` is null while the typed number of days is invalid. */
function PlanPreview({ preview }: { preview: KhatmahProgress | null }): ReactNode {
  const { t, formatDate } = useLocale();
  return (
    <HighlightCard accessible style={styles.preview}>
      <Text variant="caption" color="onArtworkAccent" align="center">
        {t('khatmah.dailyPortion')}
      </Text>
      <Text variant="title" weight="medium" color="onArtwork" align="center" aria-live="polite">
        {preview
          ? t('khatmah.pageCount', { count: Math.round(preview.totalPageCount / preview.remainingDayCount) })
          : '–'}
      </Text>
      <StarDivider color="onArtworkAccent" />
      <Text variant="caption" color="onArtworkSecondary" align="center">
        {preview ? t('khatmah.endDate', { date: formatDate(preview.endDate) }) : t('khatmah.invitation')}
      </Text>
    </HighlightCard>
  );
}

export function PlanForm({ reminderSection }: { reminderSection: ReactNode }): ReactNode {
  const { t, formatDigits } = useLocale();
  const context = useAtomValue(khatmahContextAtom);
  const { today, hijriCalendar } = context;
  const startKhatmah = useSetAtom(startKhatmahAtom);
  const previewGoal = (value: KhatmahGoal): KhatmahProgress =>
    calculateProgress(createPlan(value, today), context);
  const ramadanGoal = createRamadanGoal(today, hijriCalendar);
  const daysToRamadanEnd = previewGoal(ramadanGoal).remainingDayCount;
  const [kind, setKind] = useState(getDefaultKind(daysToRamadanEnd));
  const [dayCountText, setDayCountText] = useState(formatDigits(DEFAULT_DAY_COUNT));

  const dayCount = parseIntegerInput(dayCountText);
  const goalResult = v.safeParse(khatmahGoalSchema, { kind, dayCount });
  const enteredGoal = goalResult.success ? goalResult.output : undefined;
  const goal = kind === 'ramadan' ? ramadanGoal : enteredGoal;

  return (
    <>
      <ScreenScrollView>
        <PlanPreview preview={goal ? previewGoal(goal) : null} />
        <ListSection
          title={t('khatmah.goal')}
          footer={t(kind === 'dailyJuz' ? 'khatmah.missedJuzNote' : 'khatmah.missedDayNote')}
        >
          <ChoiceRow
            title={t('khatmah.dailyJuz')}
            subtitle={t('khatmah.dayCount', { count: JUZ_COUNT })}
            isSelected={kind === 'dailyJuz'}
            onSelect={() => setKind('dailyJuz')}
          />
          <ChoiceRow
            title={t('khatmah.byRamadan')}
            subtitle={t('khatmah.dayCount', { count: daysToRamadanEnd })}
            isSelected={kind === 'ramadan'}
            onSelect={() => setKind('ramadan')}
          />
          <View>
            <ChoiceRow
              title={t('khatmah.inDays')}
              isSelected={kind === 'days'}
              onSelect={() => setKind('days')}
            />
            {kind === 'days' && (
              <View style={styles.dayCount}>
                <View style={styles.chips}>
                  {SUGGESTED_DAY_COUNTS.map((count) => (
                    <Chip
                      key={count}
                      role="radio"
                      label={t('khatmah.dayCount', { count })}
                      isSelected={count === dayCount}
                      onPress={() => setDayCountText(formatDigits(count))}
                      style={styles.chip}
                    />
                  ))}
                </View>
                <TextField
                  label={t('khatmah.dayCountLabel')}
                  value={dayCountText}
                  onChangeText={setDayCountText}
                  inputMode="numeric"
                  selectTextOnFocus
                  error={
                    goal ? undefined : t('quran.reader.numberRange', { min: 1, max: MAX_KHATMAH_DAY_COUNT })
                  }
                />
              </View>
            )}
          </View>
        </ListSection>
        {reminderSection}
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('khatmah.start')} isDisabled={!goal} onPress={() => goal && startKhatmah(goal)} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 4, paddingVertical: 18 },
  dayCount: { gap: GAP, paddingBottom: 14 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: 8 },
});
