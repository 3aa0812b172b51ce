import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PrayerName } from '../../domain/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { FieldInput } from '../../ui/controls/field-input';
import { PUNCTUATION_KEYBOARD_TYPE } from '../../ui/controls/text-field';
import { PRAYER_ICONS } from '../../ui/icons/prayer-icons';
import { Icon } from '../../ui/icons/icon';
import { ROW_STYLE, RowContent } from '../../ui/lists/row-content';
import { Gradient } from '../../ui/ornaments/gradient';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { SKY_GRADIENTS, SKY_STOP_OFFSETS } from '../../ui/tokens/colors';

interface MosqueTimeRowProps {
  name: PrayerName;
  currentTime: Date;
  timeZone: string;
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One prayer of the mosque's timetable: the app's current time beside the input for the mosque's. */
export function MosqueTimeRow({
  name,
  currentTime,
  timeZone,
  text,
  isInvalid,
  onChangeText,
}: MosqueTimeRowProps): ReactNode {
  const { t, formatTime, formatTimeParts } = useLocale();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const title = t(`prayer.names.${name}`);
  return (
    <View>
      <View style={styles.row}>
        {!hasLargeText && (
          <View style={styles.badge}>
            <Gradient colors={SKY_GRADIENTS[name]} offsets={SKY_STOP_OFFSETS} />
            <Icon icon={PRAYER_ICONS[name]} size={24} weight="duotone" color="onArtwork" />
          </View>
        )}
        <RowContent
          title={title}
          subtitle={t('mosque.currentTime', { time: formatTime(currentTime, timeZone) })}
        />
        <FieldInput
          label={title}
          placeholder="– : – –"
          isInvalid={isInvalid}
          value={text}
          onChangeText={onChangeText}
          keyboardType={PUNCTUATION_KEYBOARD_TYPE}
          autoCorrect={false}
          maxLength={16}
          style={styles.input}
        />
      </View>
      {isInvalid && (
        <Text role="alert" variant="caption" color="error" align="end" style={styles.error}>
          {t('mosque.invalidTime', { example: formatTimeParts(currentTime, timeZone).clock })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { ...ROW_STYLE, paddingVertical: 12 },
  badge: {
    width: 46,
    height: 46,
    borderRadius: 14,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: { width: 104, paddingHorizontal: 8, textAlign: 'center', backgroundColor: colors.background },
  error: { marginTop: -6, marginBottom: 8 },
}));
