import { useAtomValue, useSetAtom } from 'jotai/react';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import {
  juzFractionsAtom,
  markMemorizedAtom,
  memorizedFractionAtom,
  unmarkMemorizedAtom,
} from '../../state/memorization/memorized';
import { getJuzSpan } from '../../state/memorization/verse-spans';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { ActionSheet, type SheetAction } from '../../ui/sheets/action-sheet';
import type { SheetProps } from '../../ui/sheets/sheet';
import { Card } from '../../ui/surfaces/card';
import { Text } from '../../ui/text/text';
import { formatSpan, toPercent } from './format-span';
import { JuzStar } from './juz-star';

function JuzSheet({
  juz,
  ...sheetProps
}: { juz: number } & Pick<SheetProps, 'isVisible' | 'onClose'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { navigate } = useRootNavigation();
  const fraction = useAtomValue(juzFractionsAtom)[juz - 1] ?? 0;
  const markMemorized = useSetAtom(markMemorizedAtom);
  const unmarkMemorized = useSetAtom(unmarkMemorizedAtom);
  const span = getJuzSpan(juz);

  const actions: SheetAction[] = [
    {
      icon: EyeSlashIcon,
      title: t('memorization.recall.title'),
      onPress: () => navigate('Recall', { span }),
    },
  ];
  if (fraction < 1)
    actions.push({ icon: SealCheckIcon, title: t('memorization.mark'), onPress: () => markMemorized(span) });
  if (fraction > 0)
    actions.push({
      icon: MinusCircleIcon,
      title: t('memorization.unmark'),
      onPress: () => unmarkMemorized(span),
    });
  return (
    <ActionSheet
      {...sheetProps}
      title={t('quran.juz', { juz })}
      subtitle={formatSpan(span, locale)}
      actions={actions}
    />
  );
}

/** The 30 juz, each filled as far as it is memorized. */
export function JuzOverview(): ReactNode {
  const { t, formatDigits, formatDetails } = useLocale();
  const fractions = useAtomValue(juzFractionsAtom);
  const percent = toPercent(useAtomValue(memorizedFractionAtom));
  const [sheet, setSheet] = useState({ isVisible: false, juz: 1 });
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" weight="medium">
          {t('memorization.byJuz')}
        </Text>
        {percent > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('memorization.quranShare', { percent })}
          </Text>
        )}
      </View>
      <View style={styles.grid}>
        {fractions.map((fraction, index) => (
          <Touchable
            key={index}
            aria-label={formatDetails([
              t('quran.juz', { juz: index + 1 }),
              t('memorization.juzShare', { percent: toPercent(fraction) }),
            ])}
            onPress={() => setSheet({ isVisible: true, juz: index + 1 })}
            style={styles.cell}
          >
            <JuzStar label={formatDigits(index + 1)} fraction={fraction} />
          </Touchable>
        ))}
      </View>
      <JuzSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6, paddingTop: 12, paddingBottom: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 10,
    paddingBottom: 6,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: 4 },
});
