import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PHRASE_KINDS, type Reminder } from '../../domain/reminders/reminder';
import { Gradient } from '../../ui/ornaments/gradient';
import { Skyline } from '../../ui/ornaments/skyline';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { SKY_GRADIENTS, SKY_STOP_OFFSETS, type SkyName } from '../../ui/tokens/colors';
import { CARD_PADDING, CARD_RADIUS } from '../../ui/tokens/layout';
import { PhraseCard } from './phrase-card';

const SKY_NAMES: Record<Reminder['id'], SkyName> = {
  morning: 'sunrise',
  evening: 'asr',
  'friday-kahf': 'dhuhr',
  'last-third': 'fajr',
};

/** Identifies a built-in reminder in its form, by its phrase or by its `title` on a sky gradient. */
export function BuiltInReminderHeader({ reminder, title }: { reminder: Reminder; title: string }): ReactNode {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const phraseKind = PHRASE_KINDS.find((kind) => kind === reminder.target.kind);
  if (phraseKind !== undefined) return <PhraseCard kind={phraseKind} />;

  const skyName = SKY_NAMES[reminder.id] ?? 'isha';
  return (
    <View style={styles.card}>
      <Gradient colors={SKY_GRADIENTS[skyName]} offsets={SKY_STOP_OFFSETS} />
      {!hasLargeText && <Skyline name={skyName} hasMoon={false} />}
      <Text role="heading" variant="heading" color="onArtwork" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  card: { minHeight: hasLargeText ? 0 : 148, borderRadius: CARD_RADIUS, overflow: 'hidden' },
  // The padding keeps the title clear of the mosque and the light horizon.
  title: {
    paddingTop: CARD_PADDING,
    paddingStart: CARD_PADDING,
    paddingEnd: hasLargeText ? CARD_PADDING : 156,
    paddingBottom: 44,
  },
}));
