import { useIsFocused } from '@react-navigation/native';
import { useAtom, useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NextPrayerContent } from '../../domain/widgets/widget-snapshot';
import { useServices } from '../../state/core/services';
import { useSecondsUntil } from '../../state/core/use-seconds-until';
import { useLocale } from '../../state/settings/locale';
import { isCountdownEnabledAtom, isCountdownRefusedAtom } from '../../state/widgets/countdown';
import { Banner } from '../../ui/feedback/banner';
import { ListSection } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { Text } from '../../ui/text/text';
import { CONTROL_RADIUS, GAP } from '../../ui/tokens/layout';
import { getWidgetColors } from '../../ui/tokens/widget-colors';

function CountdownIllustration({ content }: { content: NextPrayerContent }): ReactNode {
  const { formatClockDuration } = useLocale();
  const seconds = useSecondsUntil(new Date(content.targetTimestamp), useIsFocused());
  const backgroundColor = getWidgetColors(content, 'light').backgroundTop;
  return (
    <View aria-hidden style={[styles.activity, { backgroundColor }]}>
      <View style={styles.texts}>
        <Text weight="medium" color="onArtwork" scaling="none">
          {`${content.title} ${content.time}`}
        </Text>
        <Text variant="caption" color="onArtworkSecondary" scaling="none">
          {content.footer}
        </Text>
      </View>
      <Text variant="title" weight="regular" color="onArtworkAccent" scaling="none">
        {formatClockDuration(seconds)}
      </Text>
    </View>
  );
}

/** The switch of the Live Activity, under an illustration of it. */
export function LockScreenSection({ content }: { content: NextPrayerContent }): ReactNode {
  const { t } = useLocale();
  const { systemLinks } = useServices();
  const [isEnabled, setIsEnabled] = useAtom(isCountdownEnabledAtom);
  const isRefused = useAtomValue(isCountdownRefusedAtom);
  return (
    <>
      <ListSection title={t('widgets.countdown.section')} footer={t('widgets.countdown.note')}>
        <View>
          <CountdownIllustration content={content} />
          <SwitchRow
            title={t('widgets.countdown.title')}
            subtitle={t('widgets.countdown.hint')}
            value={isEnabled}
            onChange={setIsEnabled}
          />
        </View>
      </ListSection>
      {isEnabled && isRefused && (
        <Banner
          tone="error"
          title={t('widgets.countdown.refusedTitle')}
          message={t('widgets.countdown.refusedMessage')}
          action={{ label: t('common.openSettings'), onPress: () => void systemLinks.openAppSettings() }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  activity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    marginTop: 16,
    marginBottom: 4,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: CONTROL_RADIUS,
  },
  texts: { flex: 1 },
});
