import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Icon, type IconComponent } from '../icons/icon';
import { ReadingText } from '../text/reading-text';
import { Text, type TextProps } from '../text/text';
import { useTheme } from '../theme';
import { CONTROL_RADIUS, GAP, MIN_TARGET_SIZE } from '../tokens/layout';
import { Announcement } from './announcement';

const TONES = {
  success: { background: 'primaryContainer', foreground: 'primary', defaultIcon: CheckCircleIcon },
  notice: { background: 'accentContainer', foreground: 'accentText', defaultIcon: InfoIcon },
  error: { background: 'errorContainer', foreground: 'error', defaultIcon: WarningCircleIcon },
} as const;

/** A longer action label goes below the message instead of beside it. */
const MAX_INLINE_ACTION_LENGTH = 8;

interface BannerProps extends Pick<TextProps, 'scaling'> {
  tone?: keyof typeof TONES;
  icon?: IconComponent;
  title?: string;
  message: string;
  /** True if `message` is content to read, such as a hadith, and not the app's own notice. */
  isPassage?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone = 'notice',
  icon,
  title,
  message,
  isPassage,
  action,
  scaling,
}: BannerProps): ReactNode {
  const { colors, hasLargeText } = useTheme();
  const { background, foreground, defaultIcon } = TONES[tone];
  const MessageText = isPassage ? ReadingText : Text;
  const isActionInline = !hasLargeText && (action?.label.length ?? 0) <= MAX_INLINE_ACTION_LENGTH;
  const actionButton = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={[styles.action, !isActionInline && styles.stackedAction]}
    >
      <Text scaling={scaling} weight="medium" color={foreground} align={isActionInline ? 'center' : 'start'}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {!hasLargeText && (
        <Icon icon={icon ?? defaultIcon} weight={icon ? 'regular' : 'fill'} color={foreground} />
      )}
      <View style={styles.texts}>
        <View accessible role={tone === 'error' ? 'alert' : undefined}>
          {title !== undefined && (
            <Text scaling={scaling} weight="medium">
              {title}
            </Text>
          )}
          <MessageText
            scaling={scaling}
            variant="caption"
            color={title === undefined ? foreground : 'textSecondary'}
          >
            {message}
          </MessageText>
        </View>
        {!isActionInline && actionButton}
      </View>
      {isActionInline && actionButton}
      <Announcement
        message={title === undefined ? message : `${title}. ${message}`}
        isAlert={tone === 'error'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: CONTROL_RADIUS,
  },
  texts: { flex: 1 },
  action: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  stackedAction: { alignSelf: 'flex-start', marginBottom: -8 },
});
