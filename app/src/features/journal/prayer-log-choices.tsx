import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PRAYER_STATUSES } from '../../domain/journal/journal-day';
import type { PrayerReference } from '../../domain/notifications/notification-request';
import { isLoggingOfferedAtom } from '../../state/journal/prayer-log';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { useCardStyle } from '../../ui/surfaces/card';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { CONTROL_RADIUS } from '../../ui/tokens/layout';
import { StatusChoiceMark } from './prayer-mark';
import { usePrayerLog } from './use-prayer-log';

interface PrayerLogChoicesProps {
  reference: PrayerReference;
  onChosen?: () => void;
}

/** The four statuses of a prayer, each with its name. Pressing the selected one removes it. */
export function LabelledStatusChoices({ reference, onChosen }: PrayerLogChoicesProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const cardStyle = useCardStyle();
  const { status, toggleStatus } = usePrayerLog(reference);
  return (
    <View role="radiogroup" aria-label={t('journal.chooseStatus')} style={styles.choices}>
      {PRAYER_STATUSES.map((choice) => (
        <Touchable
          key={choice}
          role="radio"
          aria-checked={choice === status}
          onPress={() => {
            toggleStatus(choice);
            onChosen?.();
          }}
          style={[cardStyle, styles.choice, choice === status && styles.selected]}
        >
          <StatusChoiceMark status={choice} isSelected={choice === status} />
          <Text scale={0.92} style={styles.label}>
            {t(`journal.statuses.${choice}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** The statuses of a prayer that has begun, for its sheet, while logging is offered. */
export function PrayerLogChoices(props: PrayerLogChoicesProps): ReactNode {
  const isOffered = useAtomValue(isLoggingOfferedAtom);
  const { canLog } = usePrayerLog(props.reference);
  return isOffered && canLog && <LabelledStatusChoices {...props} />;
}

const useStyles = createStylesHook(({ colors, textScale }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  choice: {
    flexGrow: 1,
    width: 150 * textScale,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 9,
    borderRadius: CONTROL_RADIUS,
  },
  selected: { borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
