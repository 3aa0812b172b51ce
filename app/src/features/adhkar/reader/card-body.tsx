import { getDhikrInstruction } from '@remembrance/content/adhkar/localized-texts';
import { getEmbeddedVerse } from '@remembrance/content/quran/embedded-verses';
import type { QuranPassage as Passage } from '@remembrance/content/types/adhkar';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  getLongPassage,
  getUneditedOriginal,
  type ResolvedDhikr,
} from '../../../domain/adhkar/resolved-dhikr';
import { getTextDirection } from '../../../domain/adhkar/text-direction';
import { useLocale } from '../../../state/settings/locale';
import { Button } from '../../../ui/controls/button';
import { QuranPassage } from '../../../ui/text/quran-passage';
import { ReadingText } from '../../../ui/text/reading-text';
import { Text } from '../../../ui/text/text';
import { createStylesHook } from '../../../ui/theme';
import { RecitedText } from './recited-text';
import { SourceButton } from './source-button';

export interface CardHandlers {
  onTap: (dhikr: ResolvedDhikr) => void;
  onOpenSheet: (name: 'dhikrMenu' | 'sources', dhikr: ResolvedDhikr) => void;
}

function SurahOpening({ passage, onOpen }: { passage: Passage; onOpen: () => void }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <QuranPassage
        verses={[0, 1].map((offset) => getEmbeddedVerse(passage.surah, passage.firstAyah + offset))}
        align="center"
      />
      <Button variant="secondary" icon={BookOpenIcon} label={t('adhkar.reader.readSurah')} onPress={onOpen} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('adhkar.reader.readSurahHint')}
      </Text>
    </>
  );
}

/** The texts of a card. They do not depend on the count, so a tap does not render them again. */
export const CardBody = memo(function CardBody({
  dhikr,
  onTap,
  onOpenSheet,
}: { dhikr: ResolvedDhikr } & CardHandlers): ReactNode {
  const { t, language } = useLocale();
  const styles = useStyles();
  const original = getUneditedOriginal(dhikr);
  const instruction = original && getDhikrInstruction(original, language);
  const longPassage = getLongPassage(dhikr);
  return (
    <>
      {instruction !== null && (
        <ReadingText variant="caption" color="textSecondary">
          {instruction}
        </ReadingText>
      )}
      {longPassage ? (
        <SurahOpening passage={longPassage} onOpen={() => onTap(dhikr)} />
      ) : (
        <RecitedText dhikr={dhikr} />
      )}
      {dhikr.note !== '' && (
        <View style={styles.note}>
          <Text variant="caption" color="textSecondary" direction={getTextDirection(dhikr.note)}>
            {dhikr.note}
          </Text>
        </View>
      )}
      {original && <SourceButton original={original} onPress={() => onOpenSheet('sources', dhikr)} />}
      {original === null && dhikr.original !== null && (
        <Text variant="caption" color="textSecondary">
          {t('adhkar.reader.edited')}
        </Text>
      )}
    </>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  note: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: 12, backgroundColor: colors.background },
}));
