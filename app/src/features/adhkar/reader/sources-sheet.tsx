import { listGradings } from '@remembrance/content/adhkar/gradings';
import { getDhikrTitle, getDhikrVirtue } from '@remembrance/content/adhkar/localized-texts';
import { formatSource, GRADE_NAMES, GRADER_NAMES } from '@remembrance/content/adhkar/source-names';
import type { Dhikr, DhikrSource } from '@remembrance/content/types/adhkar';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDispute, formatPassage } from '../../../state/adhkar/format-citation';
import { useLocale } from '../../../state/settings/locale';
import { Banner } from '../../../ui/feedback/banner';
import { SectionTitle, Separator } from '../../../ui/lists/list-section';
import { Sheet, type SheetProps } from '../../../ui/sheets/sheet';
import { Card } from '../../../ui/surfaces/card';
import { ArabicText } from '../../../ui/text/arabic-text';
import { Text } from '../../../ui/text/text';

function SourceCard({ source }: { source: DhikrSource }): ReactNode {
  const { t, language, localize, formatDigits } = useLocale();
  const gradings = listGradings(source);
  return (
    <Card style={styles.card}>
      <Text weight="medium">{formatDigits(formatSource(source, language))}</Text>
      {gradings.map(({ grader, grade }, index) => (
        <View key={index} accessible style={styles.grading}>
          <Text color="textSecondary" style={styles.gradingText}>
            {localize(GRADER_NAMES[grader])}
          </Text>
          <Text style={styles.gradingText}>{localize(GRADE_NAMES[grade])}</Text>
        </View>
      ))}
      {gradings.length === 0 && <Text color="textSecondary">{t('adhkar.sources.noGrade')}</Text>}
      {'wording' in source && (
        <>
          <Separator />
          <Text variant="caption" weight="medium" color="accentText">
            {t('adhkar.sources.wording')}
          </Text>
          <ArabicText scale={0.8}>{source.wording}</ArabicText>
          <Text variant="caption" color="textSecondary">
            {t('adhkar.sources.wordingNote')}
          </Text>
        </>
      )}
    </Card>
  );
}

interface SourcesSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  original: Dhikr;
}

/** The virtue of a catalog entry, and each of its sources with every known grade. */
export function SourcesSheet({ original, ...sheetProps }: SourcesSheetProps): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const virtue = getDhikrVirtue(original, language);
  return (
    <Sheet title={getDhikrTitle(original, language)} {...sheetProps}>
      {original.dispute && <Banner icon={ScalesIcon} message={formatDispute(original.dispute, locale)} />}
      {virtue !== null && (
        <Banner
          tone="success"
          icon={SparkleIcon}
          title={t('adhkar.sources.virtue')}
          message={virtue}
          isPassage
        />
      )}
      <SectionTitle title={t('adhkar.sources.title')} />
      {original.kind === 'quran' && (
        <Card>
          <Text weight="medium">{formatPassage(original.passage, locale)}</Text>
        </Card>
      )}
      {original.sources.map((source, index) => (
        <SourceCard key={index} source={source} />
      ))}
      {original.kind === 'hadith' && original.text.includes('[') && (
        <Text variant="caption" color="textSecondary">
          {t('adhkar.sources.bracketNote')}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  grading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  gradingText: { flexShrink: 1 },
});
