import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { findNearestInstant } from '../../domain/calendar/local-time';
import { parseTimeInput } from '../../domain/input/parse-time-input';
import type { MosqueTimes } from '../../domain/prayer/fit-prayer-settings';
import { PRAYER_NAMES, type PrayerName, type PrayerTimes } from '../../domain/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { PUNCTUATION_KEYBOARD_TYPE, TextField } from '../../ui/controls/text-field';
import { ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { GAP } from '../../ui/tokens/layout';

export type TimeTexts = Partial<Record<PrayerName, string>>;

interface MosqueTimesFormProps {
  currentTimes: PrayerTimes;
  timeZone: string;
  texts: TimeTexts;
  onChangeTexts: (texts: TimeTexts) => void;
  onSubmit: (mosqueTimes: MosqueTimes) => void;
}

export function MosqueTimesForm({
  currentTimes,
  timeZone,
  texts,
  onChangeTexts,
  onSubmit,
}: MosqueTimesFormProps): ReactNode {
  const { t, formatTime, formatTimeParts } = useLocale();
  const styles = useStyles();
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const parseMosqueTime = (name: PrayerName): Date | undefined =>
    findNearestInstant(parseTimeInput(texts[name] ?? ''), currentTimes[name], timeZone);
  const enteredNames = PRAYER_NAMES.filter((name) => texts[name]?.trim());
  const invalidNames = enteredNames.filter((name) => parseMosqueTime(name) === undefined);

  const submitTimes = (): void => {
    setWasSubmitted(true);
    if (invalidNames.length === 0)
      onSubmit(Object.fromEntries(enteredNames.map((name) => [name, parseMosqueTime(name)])));
  };

  return (
    <>
      <ScreenScrollView>
        <HighlightCard style={styles.introduction}>
          <Text variant="headline" color="onArtwork" maxScale={1.4}>
            {t('mosque.entryTitle')}
          </Text>
          <Text variant="caption" color="onArtworkSecondary" maxScale={1.5}>
            {t('mosque.entryMessage')}
          </Text>
        </HighlightCard>
        <View style={styles.fields}>
          {PRAYER_NAMES.map((name) => (
            <View key={name} style={name === 'fajr' ? styles.wideField : styles.field}>
              <TextField
                label={t(`prayer.names.${name}`)}
                placeholder="–:––"
                hint={t('mosque.currentTime', { time: formatTime(currentTimes[name], timeZone) })}
                error={
                  wasSubmitted && invalidNames.includes(name)
                    ? t('mosque.invalidTime', {
                        example: formatTimeParts(currentTimes[name], timeZone).clock,
                      })
                    : undefined
                }
                value={texts[name] ?? ''}
                onChangeText={(text) => onChangeTexts({ ...texts, [name]: text })}
                keyboardType={PUNCTUATION_KEYBOARD_TYPE}
                autoCorrect={false}
                maxLength={16}
              />
            </View>
          ))}
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('mosque.findMatch')} isDisabled={enteredNames.length === 0} onPress={submitTimes} />
      </ScreenFooter>
    </>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  introduction: { gap: 4 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, rowGap: 16, paddingTop: 4 },
  field: { flexGrow: 1, flexBasis: hasLargeText ? '100%' : '40%' },
  wideField: { flexBasis: '100%' },
}));
