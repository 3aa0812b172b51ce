import { useAtomValue, useSetAtom } from 'jotai/react';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasOffsets, type PrayerSettings } from '../../domain/prayer/prayer-settings';
import { formatMethod } from '../../state/prayer/format-prayer-settings';
import { retainedMethodAtom, timesBeforeRevisionAtom } from '../../state/prayer/method-revision';
import { answerUpgradeNoticeAtom, upgradeNoticeAtom } from '../../state/prayer/settings-upgrade';
import { timeZoneAtom } from '../../state/prayer/today';
import { listPreviewTimes, useTimesPreview, type PreviewTime } from '../../state/prayer/use-times-preview';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom } from '../../state/settings/settings';
import { TimeStrip } from '../../ui/surfaces/time-strip';
import { Text } from '../../ui/text/text';
import { NoticeCard } from './notice-card';

interface TimesComparisonProps {
  methodBefore: PrayerSettings['method'];
  timesBefore: PreviewTime[];
}

function TimesComparison({ methodBefore, timesBefore }: TimesComparisonProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { method } = useAtomValue(prayerSettingsAtom);
  const previewTimes = useTimesPreview();
  const timesAfter = previewTimes().map((item, index) => ({
    ...item,
    isHighlighted: item.time !== timesBefore[index]?.time,
  }));
  return (
    <>
      <View>
        <Text variant="caption" color="textSecondary">
          {t('prayer.upgrade.before', { method: t(`settings.methods.${methodBefore}`) })}
        </Text>
        <TimeStrip items={timesBefore} />
      </View>
      <Text variant="caption" weight="medium">
        {t('prayer.upgrade.after', { method: formatMethod(method, locale) })}
      </Text>
      <TimeStrip items={timesAfter} />
    </>
  );
}

function MethodRevisionCard(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const timesBefore = useAtomValue(timesBeforeRevisionAtom);
  const settings = useAtomValue(prayerSettingsAtom);
  const timeZone = useAtomValue(timeZoneAtom);
  const setRetainedMethod = useSetAtom(retainedMethodAtom);
  if (timesBefore === null) return null;
  return (
    <NoticeCard
      icon={SunHorizonIcon}
      title={t('prayer.upgrade.title')}
      subtitle={t(hasOffsets(settings) ? 'prayer.upgrade.revisedWithOffsets' : 'prayer.upgrade.revised')}
      acceptLabel={t('common.close')}
      onAnswer={() => setRetainedMethod(null)}
    >
      <TimesComparison
        methodBefore={settings.method}
        timesBefore={listPreviewTimes(timesBefore, timeZone, locale)}
      />
    </NoticeCard>
  );
}

/** Shows today's times before and after an upgrade replaced the country's default method, or revised the user's. */
export function MethodUpgradeCard(): ReactNode {
  const { t } = useLocale();
  const replacedDefaults = useAtomValue(upgradeNoticeAtom);
  const answerNotice = useSetAtom(answerUpgradeNoticeAtom);
  const previewTimes = useTimesPreview();
  if (replacedDefaults === null) return <MethodRevisionCard />;
  return (
    <NoticeCard
      icon={SunHorizonIcon}
      title={t('prayer.upgrade.title')}
      subtitle={t('prayer.upgrade.message')}
      acceptLabel={t('prayer.upgrade.accept')}
      declineLabel={t('prayer.upgrade.decline')}
      onAnswer={answerNotice}
    >
      <TimesComparison methodBefore={replacedDefaults.method} timesBefore={previewTimes(replacedDefaults)} />
    </NoticeCard>
  );
}
