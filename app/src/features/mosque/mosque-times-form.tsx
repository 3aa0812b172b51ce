import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { findNearestInstant } from '../../domain/calendar/local-time';
import { parseTimeInput } from '../../domain/input/parse-time-input';
import type { MosqueTimes } from '../../domain/prayer/fit-prayer-settings';
import { PRAYER_NAMES, type PrayerName, type PrayerTimes } from '../../domain/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { ListSection } from '../../ui/lists/list-section';
import { ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';
import { MosqueTimeRow } from './mosque-time-row';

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
  const { t } = useLocale();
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
          <Text variant="headline" color="onArtwork">
            {t('mosque.entryTitle')}
          </Text>
          <Text variant="caption" color="onArtworkSecondary">
            {t('mosque.entryMessage')}
          </Text>
        </HighlightCard>
        <ListSection footer={t('mosque.emptyTimeHint')}>
          {PRAYER_NAMES.map((name) => (
            <MosqueTimeRow
              key={name}
              name={name}
              currentTime={currentTimes[name]}
              timeZone={timeZone}
              text={texts[name] ?? ''}
              isInvalid={wasSubmitted && invalidNames.includes(name)}
              onChangeText={(text) => onChangeTexts({ ...texts, [name]: text })}
            />
          ))}
        </ListSection>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('mosque.findMatch')} isDisabled={enteredNames.length === 0} onPress={submitTimes} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ introduction: { gap: 4 } });
