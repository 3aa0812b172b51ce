import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VerseSpan } from '../../domain/memorization/memorized-spans';
import { calculateNextInterval, RATINGS, type Rating } from '../../domain/memorization/revision';
import { useRootNavigation } from '../../routes/root-routes';
import { memorizedSpansAtom } from '../../state/memorization/memorized';
import { finishRevisionAtom } from '../../state/memorization/revision';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { BUTTON_HEIGHT, CONTROL_RADIUS } from '../../ui/tokens/layout';

const RATING_COLORS = {
  hard: { background: 'accentContainer', foreground: 'accentText' },
  good: { background: 'primary', foreground: 'onPrimary' },
  easy: { background: 'primaryContainer', foreground: 'primary' },
} as const;

function RatingButton({ span, rating }: { span: VerseSpan; rating: Rating }): ReactNode {
  const { t, formatDetails } = useLocale();
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const dayCount = calculateNextInterval(useAtomValue(memorizedSpansAtom), span, rating);
  const finishRevision = useSetAtom(finishRevisionAtom);
  const { background, foreground } = RATING_COLORS[rating];
  const title = t(`memorization.revision.ratings.${rating}`);
  const interval = t('memorization.revision.returnsAfter', { count: dayCount });

  const submitRating = (): void => {
    finishRevision(span, rating);
    navigation.popTo('Memorization');
  };
  return (
    <Touchable
      aria-label={formatDetails([title, interval])}
      onPress={submitRating}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Text weight="medium" color={foreground} align="center" scaling="limited">
        {title}
      </Text>
      <Text variant="label" color={foreground} align="center" scaling="limited">
        {interval}
      </Text>
    </Touchable>
  );
}

/** Ends the revision of `span`. Each rating shows when the passage returns. */
export function RatingControls({ span }: { span: VerseSpan }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Text
        role="heading"
        aria-live="polite"
        variant="caption"
        weight="medium"
        align="center"
        scaling="limited"
      >
        {t('memorization.revision.question')}
      </Text>
      <View style={styles.row}>
        {RATINGS.map((rating) => (
          <RatingButton key={rating} span={span} rating={rating} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: {
    flexGrow: 1,
    width: 0,
    minHeight: BUTTON_HEIGHT,
    justifyContent: 'center',
    padding: 4,
    borderRadius: CONTROL_RADIUS,
  },
});
