import type { TextCard } from '@remembrance/content/types/cards';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OccasionDay } from '../../domain/ramadan/occasions';
import { useRootNavigation } from '../../routes/root-routes';
import { formatOccasionDayLabel, formatOccasionNote } from '../../state/calendar/format-calendar';
import { todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Gradient } from '../../ui/ornaments/gradient';
import { StarDivider } from '../../ui/ornaments/star-divider';
import { StarPattern } from '../../ui/ornaments/star-pattern';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { DUSK_GRADIENT } from '../../ui/tokens/colors';
import { CARD_PADDING, CARD_RADIUS, GAP } from '../../ui/tokens/layout';

const GREETING: TextCard = { kind: 'status', text: 'عيد مبارك', translation: 'Eid Mubarak' };

export function EidCard({ eid }: { eid: OccasionDay }): ReactNode {
  const locale = useLocale();
  const { t, formatDetails } = locale;
  const navigation = useRootNavigation();
  const { colors } = useTheme();
  const today = useAtomValue(todayAtom);
  const title = t(`occasions.names.${eid.name}`);
  const message = formatDetails([
    formatOccasionDayLabel(eid, today, locale),
    formatOccasionNote(eid, locale),
  ]);
  return (
    <View style={styles.card}>
      <Gradient colors={DUSK_GRADIENT} angleDegrees={160} />
      <StarPattern color={colors.onArtworkAccent} opacity={0.16} />
      <View accessible aria-label={`${title}, ${message}`}>
        <ArabicText color="onArtworkAccent" align="center" scale={1.9} scaling="none">
          {GREETING.text}
        </ArabicText>
        <StarDivider color="onArtworkAccent" />
        <Text variant="headline" color="onArtwork" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="onArtwork" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          variant="primaryOnArtwork"
          label={t('occasions.shareGreeting')}
          onPress={() => navigation.navigate('ShareCard', GREETING)}
          style={styles.action}
        />
        <Button
          variant="secondaryOnArtwork"
          label={t('occasions.editDate')}
          onPress={() => navigation.navigate('Calendar')}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: GAP,
    padding: CARD_PADDING,
    paddingTop: 4,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
    backgroundColor: DUSK_GRADIENT[0],
  },
  title: { marginTop: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, paddingHorizontal: 14 },
});
