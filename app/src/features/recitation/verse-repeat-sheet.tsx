import { useSetAtom } from 'jotai/react';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Passage, StepRequest } from '../../domain/recitation/passage-sequence';
import { listAyahFields } from '../../state/recitation/ayah-fields';
import { formatSurahTitle } from '../../state/recitation/format-surah-title';
import { repeatVersesAtom } from '../../state/recitation/playback-actions';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Chip } from '../../ui/controls/chip';
import { ListSection, SectionTitle } from '../../ui/lists/list-section';
import { NumberRow } from '../../ui/lists/number-row';
import { Sheet } from '../../ui/sheets/sheet';
import { useDeferredAction } from '../../ui/sheets/use-deferred-action';

const PASS_COUNTS = [2, 3, 5, 10, null];
const DEFAULT_PASS_COUNT = 3;

interface VerseRepeatSheetProps {
  initialPassage: Passage;
  isVisible: boolean;
  onClose: () => void;
  /** Called after the sheet is dismissed. */
  onStarted?: () => void;
}

/** Chooses a range and how often to play it. */
export function VerseRepeatSheet({
  initialPassage,
  isVisible,
  onClose,
  onStarted,
}: VerseRepeatSheetProps): ReactNode {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const repeatVerses = useSetAtom(repeatVersesAtom);
  const { closeThenRun, runDeferredAction } = useDeferredAction(onClose);
  const [editedRequest, setEditedRequest] = useState<StepRequest | null>(null);
  const request = editedRequest ?? { ...initialPassage, passCount: DEFAULT_PASS_COUNT };
  const ayahFields = listAyahFields(
    request,
    (passage) => setEditedRequest({ ...request, ...passage }),
    locale,
  );

  const startRepeating = (): void => {
    repeatVerses(request);
    closeThenRun(() => onStarted?.());
  };
  const handleDismissed = (): void => {
    setEditedRequest(null);
    runDeferredAction();
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('player.repeat.versesTitle')}
      subtitle={formatSurahTitle(request.surah, locale)}
      onClose={onClose}
      onDismissed={handleDismissed}
      footer={<Button icon={RepeatIcon} label={t('player.repeat.start')} onPress={startRepeating} />}
    >
      <ListSection>
        {ayahFields.map((field) => (
          <NumberRow key={field.title} {...field} />
        ))}
      </ListSection>
      <SectionTitle title={t('player.repeat.passCount')} />
      <View role="radiogroup" aria-label={t('player.repeat.passCount')} style={styles.chips}>
        {PASS_COUNTS.map((passCount) => (
          <Chip
            key={passCount}
            role="radio"
            label={passCount === null ? t('player.repeat.endless') : formatNumber(passCount)}
            isSelected={passCount === request.passCount}
            onPress={() => setEditedRequest({ ...request, passCount })}
            style={styles.chip}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { flexGrow: 1 },
});
