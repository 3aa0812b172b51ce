import { getTafsirEntry } from '@remembrance/content/quran/tafsir';
import { getTranslation, getVerse } from '@remembrance/content/quran/verses';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TAFSIR_IDS } from '../../domain/quran/reader-settings';
import { toVerseKey } from '../../domain/quran/verse-reference';
import { useRootNavigation } from '../../routes/root-routes';
import {
  readerSettingsAtom,
  showsTranslationAtom,
  updateReaderSettingsAtom,
} from '../../state/quran/reader-settings';
import { useLocale } from '../../state/settings/locale';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Banner } from '../../ui/feedback/banner';
import { Sheet } from '../../ui/sheets/sheet';
import { useDeferredAction } from '../../ui/sheets/use-deferred-action';
import { Card } from '../../ui/surfaces/card';
import { ArabicText } from '../../ui/text/arabic-text';
import { QuranPassage } from '../../ui/text/quran-passage';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { formatJuzAndPage, formatTafsirTitle, formatVerseTitle } from './format-verse';
import { TafsirActions } from './tafsir-actions';

export interface TafsirSheetProps {
  isVisible: boolean;
  verse: VerseReference;
  onStep: (verse: VerseReference) => void;
  onClose: () => void;
  renderPlaybackActions: (verse: VerseReference, onStarted: () => void) => ReactNode;
}

function VerseCard({ surah, ayah }: VerseReference): ReactNode {
  const { readsArabic } = useLocale();
  const { hasLargeText } = useTheme();
  // An English user who hides the translation in the reader taps a verse to see it.
  const showsTranslation = useAtomValue(showsTranslationAtom) || !readsArabic;
  return (
    <Card style={styles.verseCard}>
      <QuranPassage verses={[getVerse(surah, ayah)]} scale={hasLargeText ? 1 : 0.88} />
      {showsTranslation && (
        <Text direction="ltr" color="textSecondary">
          {getTranslation(surah, ayah)}
        </Text>
      )}
    </Card>
  );
}

function Commentary({ surah, ayah }: VerseReference): ReactNode {
  const locale = useLocale();
  const { t, readsArabic } = locale;
  const preferredId = useAtomValue(readerSettingsAtom).tafsirId;
  const updateSettings = useSetAtom(updateReaderSettingsAtom);
  const entry = getTafsirEntry(preferredId, surah, ayah);
  return (
    <>
      <SegmentedControl
        label={t('quran.tafsir.label')}
        options={TAFSIR_IDS.map((value) => ({ value, label: t(`quran.tafsir.shortNames.${value}`) }))}
        value={preferredId}
        onChange={(tafsirId) => updateSettings({ tafsirId })}
      />
      {entry.tafsirId !== preferredId && (
        <Banner
          message={t('quran.tafsir.fallback', {
            preferred: t(`quran.tafsir.names.${preferredId}`),
            shown: t(`quran.tafsir.names.${entry.tafsirId}`),
          })}
        />
      )}
      <View style={styles.commentary}>
        <Text role="heading" variant="caption" weight="medium" color="accentText">
          {formatTafsirTitle(locale, entry)}
        </Text>
        {!readsArabic && (
          <Text variant="caption" color="textSecondary">
            {t('quran.tafsir.languageNote')}
          </Text>
        )}
        <ArabicText variant="tafsir" selectable>
          {entry.text}
        </ArabicText>
      </View>
    </>
  );
}

export function TafsirSheet({
  isVisible,
  verse,
  onStep,
  onClose,
  renderPlaybackActions,
}: TafsirSheetProps): ReactNode {
  const locale = useLocale();
  const navigation = useRootNavigation();
  const { closeThenRun, runDeferredAction } = useDeferredAction(onClose);
  const shareImage = (): void =>
    closeThenRun(() => navigation.navigate('ShareCard', { kind: 'verse', ...verse }));
  return (
    <Sheet
      isVisible={isVisible}
      title={formatVerseTitle(locale, verse)}
      subtitle={formatJuzAndPage(locale, verse)}
      contentKey={toVerseKey(verse)}
      onClose={onClose}
      onDismissed={runDeferredAction}
      footer={<TafsirActions verse={verse} onStep={onStep} onShareImage={shareImage} />}
    >
      <VerseCard {...verse} />
      {renderPlaybackActions(verse, onClose)}
      <Commentary {...verse} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  verseCard: { gap: 4, paddingVertical: 12 },
  commentary: { gap: 2, paddingHorizontal: 4 },
});
