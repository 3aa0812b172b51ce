import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTargetKey, listedRecentResultsAtom, recentResultsAtom } from '../../state/search/recent-results';
import type { SearchScope } from '../../state/search/search';
import { TOPIC_IDS } from '../../state/search/topics';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { ListSection, SECTION_TITLE_GAP, SectionTitle } from '../../ui/lists/list-section';
import { ScreenScrollView } from '../../ui/screen/screen';
import { Tile } from '../../ui/surfaces/tile';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { TOPIC_ICONS } from './search-icons';
import { TargetRow } from './target-row';

const TOPICS_PER_ROW = 3;

interface SearchSuggestionsProps {
  scope: SearchScope;
  onSelectTopic: (label: string) => void;
}

/** What the search screen shows before a query: topics by need, and recent results. */
export function SearchSuggestions({ scope, onSelectTopic }: SearchSuggestionsProps): ReactNode {
  const { t } = useLocale();
  const { hasLargeText } = useTheme();
  const setRecentResults = useSetAtom(recentResultsAtom);
  const targets = useAtomValue(listedRecentResultsAtom).filter(
    ({ kind }) => scope === 'all' || kind === 'dhikr' || kind === 'category',
  );
  // With large text the tiles wrap by themselves.
  const topicRows = hasLargeText
    ? [TOPIC_IDS]
    : [TOPIC_IDS.slice(0, TOPICS_PER_ROW), TOPIC_IDS.slice(TOPICS_PER_ROW)];
  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      <View style={styles.topics}>
        <SectionTitle title={t('search.topicsTitle')} />
        {topicRows.map((topicIds) => (
          <View key={topicIds[0]} style={styles.topicRow}>
            {topicIds.map((id) => (
              <Tile
                key={id}
                icon={TOPIC_ICONS[id]}
                label={t(`search.topics.${id}`)}
                onPress={() => onSelectTopic(t(`search.topics.${id}`))}
              />
            ))}
          </View>
        ))}
      </View>
      {targets.length > 0 && (
        <>
          <ListSection title={t('search.recent')}>
            {targets.map((target) => (
              <TargetRow key={getTargetKey(target)} target={target} />
            ))}
          </ListSection>
          <Button variant="plain" label={t('search.clearRecent')} onPress={() => setRecentResults([])} />
        </>
      )}
      {targets.length === 0 && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
          {t(scope === 'all' ? 'search.hint' : 'adhkar.search.promptMessage')}
        </Text>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  topics: { gap: SECTION_TITLE_GAP },
  topicRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SECTION_TITLE_GAP },
  hint: { padding: 12 },
});
