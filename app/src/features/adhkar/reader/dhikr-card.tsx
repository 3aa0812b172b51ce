import { useSetAtom } from 'jotai/react';
import { memo, useCallback, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { markDoneAtom, selectDhikrAtom } from '../../../state/adhkar/reader-actions';
import type { ReaderSession } from '../../../state/adhkar/reader-session';
import { useCount } from '../../../state/adhkar/use-count';
import { useCardStyle } from '../../../ui/surfaces/card';
import { createStylesHook } from '../../../ui/theme';
import { CardBody, type CardHandlers } from './card-body';
import { CardHeader } from './card-header';
import { CollapsedCard } from './collapsed-card';
import { SwipeToFinish } from './swipe-to-finish';
import { useCardColors } from './use-card-colors';

interface DhikrCardProps extends CardHandlers {
  session: ReaderSession;
  dhikr: ResolvedDhikr;
  isCurrent: boolean;
  /** Keeps the card open when it is done. */
  isExpanded: boolean;
}

export const DhikrCard = memo(function DhikrCard({
  session,
  dhikr,
  isCurrent,
  isExpanded,
  onTap,
  onOpenSheet,
}: DhikrCardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = useCardStyle();
  const { strong, tint } = useCardColors(dhikr.color);
  const count = useCount(dhikr);
  const selectDhikr = useSetAtom(selectDhikrAtom);
  const markDone = useSetAtom(markDoneAtom);
  const finishCard = useCallback(() => markDone(session, dhikr), [markDone, session, dhikr]);
  const tapCard = (): void => onTap(dhikr);
  const openMenu = (): void => onOpenSheet('dhikrMenu', dhikr);
  const isDone = count === dhikr.repeatTarget;

  if (isDone && !isExpanded)
    return <CollapsedCard dhikr={dhikr} onExpand={() => selectDhikr(session, dhikr)} onOpenMenu={openMenu} />;

  return (
    <SwipeToFinish onFinish={finishCard}>
      {/* An accessible Pressable would hide the texts and buttons inside it from a screen reader. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={tapCard}
        onLongPress={openMenu}
        style={({ pressed }) => [
          cardStyle,
          styles.card,
          { backgroundColor: tint },
          isCurrent && (dhikr.color === null ? styles.current : { borderColor: strong }),
          pressed && styles.pressed,
          isDone && styles.done,
        ]}
      >
        <CardHeader dhikr={dhikr} count={count} onTap={tapCard} onOpenMenu={openMenu} />
        <CardBody dhikr={dhikr} onTap={onTap} onOpenSheet={onOpenSheet} />
      </Pressable>
    </SwipeToFinish>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 8 },
  current: { borderColor: colors.accent },
  pressed: { borderColor: colors.primary },
  done: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
}));
