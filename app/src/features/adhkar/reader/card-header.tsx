import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getPassage, type ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { findTitle } from '../../../state/adhkar/resolved-adhkar';
import { useLocale } from '../../../state/settings/locale';
import { IconButton } from '../../../ui/controls/icon-button';
import { Touchable } from '../../../ui/controls/touchable';
import { Text } from '../../../ui/text/text';
import { createStylesHook } from '../../../ui/theme';
import { MIN_TARGET_SIZE } from '../../../ui/tokens/layout';
import { formatDhikrName } from '../format-dhikr';
import { ListenButton } from './listen-buttons';

interface CardHeaderProps {
  dhikr: ResolvedDhikr;
  count: number;
  onTap: () => void;
  onOpenMenu: () => void;
}

export function CardHeader({ dhikr, count, onTap, onOpenMenu }: CardHeaderProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const title = findTitle(dhikr, locale.language);
  const name = formatDhikrName(dhikr, locale);
  const repetitions =
    count === 0
      ? t('adhkar.reader.repetitions', { count: dhikr.repeatTarget })
      : t('adhkar.progress.partial', { done: count, total: dhikr.repeatTarget });
  return (
    <View style={styles.header}>
      {title !== null && (
        <Text role="heading" variant="caption" weight="medium" color="primary" style={styles.title}>
          {title}
        </Text>
      )}
      {/* A screen reader counts a card other than the current one through this button. */}
      <Touchable
        aria-label={locale.formatDetails([repetitions, name])}
        isRepeatable
        onPress={onTap}
        style={styles.repetitions}
      >
        <Text variant="caption" color={dhikr.repeatTarget > 1 ? 'accentText' : 'textSecondary'}>
          {repetitions}
        </Text>
      </Touchable>
      {getPassage(dhikr) && <ListenButton dhikr={dhikr} name={name} />}
      <IconButton
        icon={DotsThreeIcon}
        weight="bold"
        color="textSecondary"
        label={t('adhkar.reader.cardMenu', { name })}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginEnd: -8,
    marginTop: hasLargeText ? 0 : -12,
    marginBottom: -10,
  },
  title: { flexGrow: 1, width: hasLargeText ? '100%' : 0, paddingEnd: 8, paddingVertical: 3 },
  repetitions: {
    flexGrow: hasLargeText ? 1 : 0,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingEnd: 4,
  },
}));
