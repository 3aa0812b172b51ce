import type { Locale } from './locale';

/** Uses decimal units, as the storage settings of both platforms do. */
export function formatByteCount(byteCount: number, { t, formatNumber }: Locale): string {
  const megabytes = byteCount / 1e6;
  if (megabytes >= 999.5) return t('downloads.gigabytes', { size: formatNumber(megabytes / 1000, 1) });
  if (megabytes >= 0.9995)
    return t('downloads.megabytes', { size: formatNumber(megabytes, megabytes < 10 ? 1 : 0) });
  return t('downloads.kilobytes', { size: formatNumber(megabytes * 1000, 0) });
}
