import type { VerseMatch, VerseReference } from '@remembrance/content/types/quran';
import { FlashList } from '@shopify/flash-list';
import { useSetAtom } from 'jotai/react';
import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { recordResultAtom } from '../../state/search/recent-results';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Announcement } from '../../ui/feedback/announcement';
import { ListCell, SECTION_TITLE_GAP, SectionTitle } from '../../ui/lists/list-section';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import type { GroupName, ResultEntry, ResultGroup } from './result-groups';
import { TargetRow } from './target-row';

const COLLAPSED_ENTRY_COUNT = 3;

/** Components of other features. Each opens its reader, and calls `onOpen` when it does. */
export interface ResultCards {
  DhikrCard: ComponentType<{ dhikr: ResolvedDhikr; onOpen: () => void }>;
  VerseCard: ComponentType<{ verse: VerseReference; match?: VerseMatch; onOpen: () => void }>;
}

type ListItem =
  | { kind: 'title' | 'showAll'; group: ResultGroup }
  | Exclude<ResultEntry, { kind: 'row' }>
  | (Extract<ResultEntry, { kind: 'row' }> & { index: number; count: number });

function listGroupItems(group: ResultGroup, isExpanded: boolean): ListItem[] {
  const entries = isExpanded ? group.entries : group.entries.slice(0, COLLAPSED_ENTRY_COUNT);
  return [
    { kind: 'title', group },
    ...entries.map((entry, index) =>
      entry.kind === 'row' ? { ...entry, index, count: entries.length } : entry,
    ),
    ...(entries.length < group.entries.length ? [{ kind: 'showAll', group } as const] : []),
  ];
}

interface ResultListProps {
  groups: ResultGroup[];
  cards: ResultCards;
}

/** Shows the first results of each group, and all those of the last. */
export function ResultList({ groups, cards: { DhikrCard, VerseCard } }: ResultListProps): ReactNode {
  const { t } = useLocale();
  const recordResult = useSetAtom(recordResultAtom);
  const [expandedNames, setExpandedNames] = useState<GroupName[]>([]);
  const items = groups.flatMap((group) =>
    listGroupItems(group, group === groups.at(-1) || expandedNames.includes(group.name)),
  );

  const renderVerse = (verse: VerseReference, match?: VerseMatch): ReactElement => (
    <VerseCard verse={verse} match={match} onOpen={() => recordResult({ kind: 'verse', verse })} />
  );
  const renderItem = ({ item }: { item: ListItem }): ReactElement => {
    switch (item.kind) {
      case 'title':
        return (
          <View style={[styles.item, styles.title]}>
            <SectionTitle title={t(`search.groups.${item.group.name}`)} />
          </View>
        );
      case 'showAll':
        return (
          <Button
            variant="plain"
            label={t('search.showAll', { total: item.group.entries.length })}
            onPress={() => setExpandedNames([...expandedNames, item.group.name])}
            style={styles.item}
          />
        );
      case 'row':
        return (
          <View style={[styles.item, item.index === 0 && styles.firstRow]}>
            <ListCell index={item.index} count={item.count}>
              <TargetRow target={item.target} subtitle={item.subtitle} />
            </ListCell>
          </View>
        );
      case 'dhikr':
        return (
          <DhikrCard dhikr={item.dhikr} onOpen={() => recordResult({ kind: 'dhikr', id: item.dhikr.id })} />
        );
      case 'verse':
        return renderVerse(item.verse);
      case 'match': {
        const match = item.verses.getMatch(item.verseIndex);
        return renderVerse(match, match);
      }
    }
  };
  const resultCount = groups.reduce((count, { entries }) => count + entries.length, 0);
  return (
    <>
      <Announcement isAlert message={t('adhkar.search.resultCount', { count: resultCount })} />
      <FlashList
        data={items}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SCREEN_MARGIN },
  item: { marginHorizontal: SCREEN_MARGIN },
  title: { paddingTop: GAP / 2 },
  firstRow: { paddingTop: SECTION_TITLE_GAP },
});
