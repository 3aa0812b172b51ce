import type { ColumnRole, ImportedColumn } from '../../../domain/timetable-import/import-types';
import type { Translator } from '../../../i18n/translator';
import { formatSalahName } from '../../../state/prayer/format-prayer-name';

/** Writes "Fajr start", "Sunrise", "Asr iqamah" or "Not used". */
export function formatRole(role: ColumnRole | null, t: Translator): string {
  if (role === null) return t('timetableImport.roles.none');
  const prayer = role.kind === 'iqamah' ? formatSalahName(role.name, t) : t(`prayer.names.${role.name}`);
  return role.name === 'sunrise' ? prayer : t(`timetableImport.roles.${role.kind}`, { prayer });
}

export function formatColumnTitle({ header, index }: ImportedColumn, t: Translator): string {
  return header.trim() || t('timetableImport.column', { number: index + 1 });
}
