import { useAtomValue } from 'jotai/react';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getCategoryDescriptionsAtom } from '../../state/adhkar/dhikr-descriptions';
import { useTargetDescription } from '../../state/reminders/reminder-targets';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { ListSection } from '../../ui/lists/list-section';
import { ROW_STYLE } from '../../ui/lists/row-content';
import { StarBadge } from '../../ui/ornaments/star-badge';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { EmptyTargetList } from './empty-target-list';
import { useSelectTarget } from './use-select-target';

function DhikrRow({ id, index }: { id: string; index: number }): ReactNode {
  const { formatDigits } = useLocale();
  const { hasLargeText } = useTheme();
  const selectTarget = useSelectTarget();
  const target = useMemo(() => ({ kind: 'dhikr', id }) as const, [id]);
  const title = useTargetDescription(target)?.title;
  return (
    <Touchable aria-label={title} onPress={() => selectTarget(target)} style={ROW_STYLE}>
      {!hasLargeText && <StarBadge label={formatDigits(index + 1)} />}
      <Text scale={1.05} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

/** The adhkar of one category as reminder targets. */
export function TargetDhikrList({ categoryId }: { categoryId: string }): ReactNode {
  const adhkar = useAtomValue(getCategoryDescriptionsAtom(categoryId));
  if (adhkar.length === 0) return <EmptyTargetList kind="dhikr" />;
  return (
    <ListSection>
      {adhkar.map(({ id }, index) => (
        <DhikrRow key={id} id={id} index={index} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
