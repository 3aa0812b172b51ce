import type { Verse, VerseReference } from '@remembrance/content/types/quran';
import { FlashList } from '@shopify/flash-list';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toVerseKey } from '../../domain/quran/verse-reference';
import { useRootNavigation } from '../../routes/root-routes';
import { getPassageSpan } from '../../state/memorization/verse-spans';
import { dismissWeakVerseAtom, weakVersesAtom } from '../../state/memorization/weak-verses';
import { useVerses } from '../../state/quran/use-quran-text';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { Banner } from '../../ui/feedback/banner';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { Card } from '../../ui/surfaces/card';
import { QuranPassage } from '../../ui/text/quran-passage';
import { Text } from '../../ui/text/text';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { formatSpan } from './format-span';
import { PracticeChips } from './practice-chips';

function WeakVerseCard({ verse }: { verse: Verse }): ReactNode {
  const locale = useLocale();
  const dismissVerse = useSetAtom(dismissWeakVerseAtom);
  const { surah, ayah } = verse;
  const passage = { surah, firstAyah: ayah, lastAyah: ayah };
  const title = formatSpan(getPassageSpan(passage), locale);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" weight="medium" color="primary" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={XIcon}
          size={18}
          color="textSecondary"
          label={locale.t('memorization.weak.remove', { verse: title })}
          onPress={() => dismissVerse({ surah, ayah })}
        />
      </View>
      <QuranPassage verses={[verse]} scale={0.88} />
      <View style={styles.chips}>
        <PracticeChips passage={passage} />
      </View>
    </Card>
  );
}

function WeakVerseList({ references }: { references: readonly VerseReference[] }): ReactNode {
  const { t } = useLocale();
  const { value: verses, errorBanner } = useVerses(references);
  if (verses === undefined)
    return <ScreenScrollView>{errorBanner && <Banner {...errorBanner} />}</ScreenScrollView>;
  return (
    <FlashList
      data={verses}
      keyExtractor={toVerseKey}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <WeakVerseCard verse={item} />}
      ListHeaderComponent={
        <Text variant="caption" color="textSecondary" align="center">
          {t('memorization.weak.explanation')}
        </Text>
      }
    />
  );
}

export function WeakVersesScreen(): ReactNode {
  const { t } = useLocale();
  const { goBack } = useRootNavigation();
  const verses = useAtomValue(weakVersesAtom);
  return (
    <Screen>
      <ScreenHeader title={t('memorization.weak.title')} />
      {verses.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon={FlagIcon}
            title={t('memorization.weak.emptyTitle')}
            message={t('memorization.weak.emptyMessage')}
            secondaryAction={{ label: t('common.done'), onPress: goBack }}
          />
        </ScreenScrollView>
      ) : (
        <WeakVerseList references={verses} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  card: { marginTop: GAP, paddingTop: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', marginEnd: -10 },
  title: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
});
