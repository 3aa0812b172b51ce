import { useRecyclingState } from '@shopify/flash-list';
import { useSetAtom } from 'jotai/react';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { incrementCountAtom } from '../../../state/adhkar/counts';
import { useCount } from '../../../state/adhkar/use-count';
import { useCardStyle } from '../../../ui/surfaces/card';
import { createStylesHook } from '../../../ui/theme';
import { CardBody } from './card-body';
import { CardToolbar } from './card-toolbar';
import { CollapsedCard } from './collapsed-card';
import { CounterBar } from './counter-bar';
import { useCardColors } from './use-card-colors';

/** How the card looks once it is done. While "finishing", it stays open and ignores taps. */
type DoneLayout = 'finishing' | 'collapsed' | 'expanded';

interface DhikrCardProps {
  dhikr: ResolvedDhikr;
  /** True for the target of a link or search result, which opens expanded even if it is done. */
  isLinked: boolean;
  onFinish: (dhikr: ResolvedDhikr, collapseCard: () => void) => void;
  onOpenMenu: (dhikr: ResolvedDhikr) => void;
}

export const DhikrCard = memo(function DhikrCard({
  dhikr,
  isLinked,
  onFinish,
  onOpenMenu,
}: DhikrCardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = useCardStyle();
  const { strong, tint } = useCardColors(dhikr.color);
  const count = useCount(dhikr);
  const incrementCount = useSetAtom(incrementCountAtom);
  const [doneLayout, setDoneLayout] = useRecyclingState<DoneLayout>(isLinked ? 'expanded' : 'collapsed', [
    dhikr.id,
  ]);
  const isDone = count === dhikr.repeatTarget;

  const openMenu = (): void => onOpenMenu(dhikr);
  const collapseCard = (): void => setDoneLayout('collapsed');
  const handlePress = (): void => {
    if (isDone && doneLayout === 'expanded') return collapseCard();
    const hasReachedTarget = incrementCount(dhikr);
    if (!hasReachedTarget) return;
    setDoneLayout('finishing');
    onFinish(dhikr, collapseCard);
  };

  if (isDone && doneLayout === 'collapsed')
    return <CollapsedCard dhikr={dhikr} onExpand={() => setDoneLayout('expanded')} onOpenMenu={openMenu} />;

  return (
    // An accessible Pressable would hide the texts and buttons inside it from a screen reader.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={handlePress}
      onLongPress={openMenu}
      style={({ pressed }) => [
        cardStyle,
        styles.card,
        { backgroundColor: tint },
        count > 0 && (dhikr.color === null ? styles.started : { borderColor: strong }),
        pressed && styles.pressed,
        isDone && styles.done,
      ]}
    >
      <CardBody dhikr={dhikr} />
      <CardToolbar dhikr={dhikr} canUndo={count > 0} onOpenMenu={onOpenMenu} />
      <CounterBar dhikr={dhikr} count={count} onPress={handlePress} onLongPress={openMenu} />
    </Pressable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 4 },
  started: { borderColor: colors.accent },
  pressed: { borderColor: colors.primary },
  done: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
}));
