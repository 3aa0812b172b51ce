import { useSetAtom } from 'jotai/react';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { decrementCountAtom } from '../../../state/adhkar/counts';
import { listCitations } from '../../../state/adhkar/format-citation';
import { useLocale } from '../../../state/settings/locale';
import { IconButton } from '../../../ui/controls/icon-button';
import { Icon } from '../../../ui/icons/icon';
import { Text } from '../../../ui/text/text';
import { createStylesHook } from '../../../ui/theme';
import { formatDhikrName } from '../format-dhikr';

interface CardToolbarProps {
  dhikr: ResolvedDhikr;
  canUndo: boolean;
  onOpenMenu: (dhikr: ResolvedDhikr) => void;
}

/** The citation or the edited mark of a card, with its undo and menu buttons. */
export const CardToolbar = memo(function CardToolbar({
  dhikr,
  canUndo,
  onOpenMenu,
}: CardToolbarProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const decrementCount = useSetAtom(decrementCountAtom);
  const name = formatDhikrName(dhikr, locale);
  const isEdited = dhikr.userText !== null;
  return (
    <View style={styles.toolbar}>
      {dhikr.original && (
        <View style={styles.source}>
          {isEdited && <Icon icon={PencilSimpleIcon} size={16} color="textSecondary" />}
          <Text variant="caption" color="textSecondary" scale={0.9} style={styles.sourceText}>
            {isEdited ? t('adhkar.reader.edited') : listCitations(dhikr.original, locale).join('\n')}
          </Text>
        </View>
      )}
      {/* A touch on the disabled button would otherwise reach the card and count. */}
      <View onStartShouldSetResponder={() => true}>
        <IconButton
          icon={ArrowUUpLeftIcon}
          size={20}
          color="textSecondary"
          isDirectional
          label={t('adhkar.reader.undoCountLabel', { name })}
          isDisabled={!canUndo}
          onPress={() => decrementCount(dhikr)}
        />
      </View>
      <IconButton
        icon={DotsThreeIcon}
        weight="bold"
        color="textSecondary"
        label={t('adhkar.reader.cardMenu', { name })}
        onPress={() => onOpenMenu(dhikr)}
      />
    </View>
  );
});

const useStyles = createStylesHook(({ hasLargeText }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginEnd: -6,
  },
  source: {
    flexGrow: 1,
    width: hasLargeText ? '100%' : 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: 2,
    paddingVertical: 6,
  },
  sourceText: { flex: 1 },
}));
