import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PrayerName } from '../../domain/prayer/prayer-times';
import { getOwedPrayerCountAtom, makeUpPrayerAtom } from '../../state/journal/make-up';
import { formatSalahName } from '../../state/prayer/format-prayer-name';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { PRAYER_ICONS } from '../../ui/icons/prayer-icons';
import { CONTROL_ROW_STYLE, ControlRowContent } from '../../ui/lists/control-row-content';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { MIN_TARGET_SIZE } from '../../ui/tokens/layout';

/** A prayer with nothing to make up keeps its row, so that no other button moves to the touch position. */
export function OwedPrayerRow({ prayer }: { prayer: PrayerName }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const total = useAtomValue(getOwedPrayerCountAtom(prayer));
  const makeUpPrayer = useSetAtom(makeUpPrayerAtom);
  const title = formatSalahName(prayer, t);
  return (
    <View style={CONTROL_ROW_STYLE}>
      <ControlRowContent
        icon={PRAYER_ICONS[prayer]}
        title={title}
        subtitle={total > 0 ? t('journal.makeUp.remaining', { total }) : t('journal.makeUp.none')}
      />
      {total > 0 && (
        <Touchable
          aria-label={t('journal.makeUp.logOne', { prayer: title })}
          onPress={() => makeUpPrayer(prayer)}
          style={styles.button}
        >
          <Text scale={0.94} weight="medium" color="primary" align="center">
            {t('journal.makeUp.logOneShort')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    ...(hasLargeText ? { width: '100%', paddingVertical: 6 } : { maxWidth: '45%' }),
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.primaryContainer,
  },
}));
