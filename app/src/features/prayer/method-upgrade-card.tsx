import { useAtomValue, useSetAtom } from 'jotai/react';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatMethod } from '../../state/prayer/format-prayer-settings';
import { answerUpgradeNoticeAtom, upgradeNoticeAtom } from '../../state/prayer/settings-upgrade';
import { useTimesPreview } from '../../state/prayer/use-times-preview';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom } from '../../state/settings/settings';
import { TimeStrip } from '../../ui/surfaces/time-strip';
import { Text } from '../../ui/text/text';
import { NoticeCard } from './notice-card';

/** Shows today's times before and after an upgrade changed the country's default method. */
export function MethodUpgradeCard(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const replacedDefaults = useAtomValue(upgradeNoticeAtom);
  const { method } = useAtomValue(prayerSettingsAtom);
  const answerNotice = useSetAtom(answerUpgradeNoticeAtom);
  const previewTimes = useTimesPreview();
  if (replacedDefaults === null) return null;

  const timesBefore = previewTimes(replacedDefaults);
  const timesAfter = previewTimes().map((item, index) => ({
    ...item,
    isHighlighted: item.time !== timesBefore[index]?.time,
  }));
  return (
    <NoticeCard
      icon={SunHorizonIcon}
      title={t('prayer.upgrade.title')}
      subtitle={t('prayer.upgrade.message')}
      acceptLabel={t('prayer.upgrade.accept')}
      declineLabel={t('prayer.upgrade.decline')}
      onAnswer={answerNotice}
    >
      <View>
        <Text variant="caption" color="textSecondary">
          {t('prayer.upgrade.before', { method: t(`settings.methods.${replacedDefaults.method}`) })}
        </Text>
        <TimeStrip items={timesBefore} />
      </View>
      <Text variant="caption" weight="medium">
        {t('prayer.upgrade.after', { method: formatMethod(method, locale) })}
      </Text>
      <TimeStrip items={timesAfter} />
    </NoticeCard>
  );
}
