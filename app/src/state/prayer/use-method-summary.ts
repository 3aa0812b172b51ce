import { isApproximateMethod } from '../../domain/prayer/methods';
import type { PrayerSettings } from '../../domain/prayer/prayer-settings';
import { useLocale } from '../settings/locale';
import { useTimesPreview, type PreviewTime } from './use-times-preview';

interface MethodSummary {
  title: string;
  note: string | undefined;
  times: PreviewTime[];
}

/** Returns a function that gives the name of `method` and today's times under it. */
export function useMethodSummary(): (method: PrayerSettings['method']) => MethodSummary {
  const { t } = useLocale();
  const previewTimes = useTimesPreview();
  return (method) => ({
    title: t(`settings.methods.${method}`),
    note: isApproximateMethod(method) ? t('prayer.approximate') : undefined,
    times: previewTimes({ method }),
  });
}
