import { JUZ_COUNT, SURAH_COUNT } from '@remembrance/content/quran/quran-format';
import { getSurah } from '@remembrance/content/quran/surahs';
import { FlashList } from '@shopify/flash-list';
import { useAtomValue } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clipSpans, countVerses } from '../../domain/memorization/memorized-spans';
import { nextDrillPassageAtom } from '../../state/memorization/drill';
import { memorizedSpansAtom } from '../../state/memorization/memorized';
import { getJuzSpan, getPassageSpan, getSurahSpan } from '../../state/memorization/verse-spans';
import { useLocale } from '../../state/settings/locale';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Touchable } from '../../ui/controls/touchable';
import { ChoiceMark } from '../../ui/lists/choice-row';
import { ListCell, ListSection } from '../../ui/lists/list-section';
import { ROW_STYLE, RowContent } from '../../ui/lists/row-content';
import { StarBadge } from '../../ui/ornaments/star-badge';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { useTheme } from '../../ui/theme';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { formatSpan } from './format-span';
import { MemorizedRow } from './memorized-row';
import { PassageFields } from './passage-fields';
import { PassagePreview } from './passage-preview';
import { useMemorized } from './use-memorized';

const SECTIONS = ['surahs', 'juz', 'range'] as const;

const DIVISION_NUMBERS = {
  surahs: Array.from({ length: SURAH_COUNT }, (_, index) => index + 1),
  juz: Array.from({ length: JUZ_COUNT }, (_, index) => index + 1),
};

/** The checkbox of a juz or a surah. */
function DivisionRow({ number, isJuz }: { number: number; isJuz: boolean }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { hasLargeText } = useTheme();
  const span = isJuz ? getJuzSpan(number) : getSurahSpan(number);
  const [isMemorized, toggleMemorized] = useMemorized(span);
  const memorizedCount = countVerses(clipSpans(useAtomValue(memorizedSpansAtom), span));
  const verseCount = countVerses([span]);
  const description = isJuz ? formatSpan(span, locale) : t('quran.verseCount', { count: verseCount });
  return (
    <Touchable
      role="checkbox"
      aria-checked={isMemorized}
      isRepeatable={false}
      onPress={toggleMemorized}
      style={ROW_STYLE}
    >
      {!hasLargeText && <StarBadge label={locale.formatDigits(number)} size={38} />}
      <RowContent
        title={isJuz ? t('quran.juz', { juz: number }) : locale.localize(getSurah(number).name)}
        subtitle={
          memorizedCount > 0 && !isMemorized
            ? t('memorization.partlyMemorized', { memorized: memorizedCount, total: verseCount })
            : description
        }
      />
      <ChoiceMark isSelected={isMemorized} />
    </Touchable>
  );
}

function RangeForm(): ReactNode {
  const [passage, setPassage] = useState(useAtomValue(nextDrillPassageAtom));
  return (
    <ScreenScrollView>
      <PassageFields passage={passage} onChange={setPassage} />
      <ListSection>
        <MemorizedRow span={getPassageSpan(passage)} />
      </ListSection>
      <PassagePreview passage={passage} />
    </ScreenScrollView>
  );
}

/** Marks surahs, juz or a range of verses as memorized. Each change is stored at once. */
export function MemorizedPassagesScreen(): ReactNode {
  const { t } = useLocale();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('surahs');
  return (
    <Screen>
      <ScreenHeader title={t('memorization.markPassages')} />
      <View style={styles.sections}>
        <SegmentedControl
          label={t('memorization.sections.label')}
          options={SECTIONS.map((value) => ({ value, label: t(`memorization.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'range' ? (
        <RangeForm />
      ) : (
        <FlashList
          key={section}
          data={DIVISION_NUMBERS[section]}
          keyExtractor={String}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <ListCell index={index} count={DIVISION_NUMBERS[section].length}>
              <DivisionRow number={item} isJuz={section === 'juz'} />
            </ListCell>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: SCREEN_MARGIN },
});
