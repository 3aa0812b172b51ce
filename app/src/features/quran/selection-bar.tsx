import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Passage } from '../../domain/recitation/passage-sequence';
import { formatPassageVerses } from '../../state/recitation/format-sequence';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { CONTENT_COLUMN_STYLE } from '../../ui/screen/content-width';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { BORDER_WIDTH } from '../../ui/tokens/layout';

interface SelectionBarProps {
  passage: Passage;
  onClose: () => void;
  /** The chips that act on `passage`. */
  children: ReactNode;
}

export function SelectionBar({ passage, onClose, children }: SelectionBarProps): ReactNode {
  const locale = useLocale();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.heading}>
        <View accessible aria-live="polite" style={styles.texts}>
          <Text weight="medium" scaling="limited">
            {formatPassageVerses(passage, locale)}
          </Text>
          <Text variant="caption" color="textSecondary" scaling="limited">
            {locale.t('recitation.selectionHint')}
          </Text>
        </View>
        <IconButton icon={XIcon} size={20} label={locale.t('common.cancel')} onPress={onClose} />
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    gap: 4,
    paddingHorizontal: 16,
    paddingTop: 4,
    paddingBottom: 8,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  heading: { ...CONTENT_COLUMN_STYLE, flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  actions: { ...CONTENT_COLUMN_STYLE, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
}));
