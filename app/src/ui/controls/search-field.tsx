import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '../icons/icon';
import { useContentWidth } from '../screen/content-width';
import { estimateTextWidthEm } from '../text/text-width';
import { createStylesHook, useTheme } from '../theme';
import { CONTROL_RADIUS } from '../tokens/layout';
import { IconButton } from './icon-button';
import { useInputStyle } from './use-input-style';

/** The screen margins, the icon and the paddings around the text. */
const TEXT_INSET = 96;

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, value, onChangeText, autoFocus }: SearchFieldProps): ReactNode {
  const { colors, colorScheme, labels } = useTheme();
  const styles = useStyles();
  // A placeholder cannot wrap, so it limits the growth of the text.
  const inputStyle = useInputStyle((useContentWidth() - TEXT_INSET) / estimateTextWidthEm(placeholder));
  return (
    <View style={styles.field}>
      <Icon icon={MagnifyingGlassIcon} size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={[inputStyle, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon={XCircleIcon}
          size={20}
          weight="fill"
          color="textSecondary"
          label={labels.clear}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, colorScheme }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    paddingEnd: 2,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colorScheme === 'dark' ? colors.surface : colors.surfaceVariant,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48, paddingHorizontal: 10, paddingVertical: 8 },
}));
