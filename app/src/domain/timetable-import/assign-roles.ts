import { sortBy } from '../collections/sort-by';
import { calculateMedian } from '../math/statistics';
import { listRegionalMethods } from '../prayer/country-methods';
import { PRAYER_NAMES, type PrayerName } from '../prayer/prayer-times';
import type { ColumnRole, ImportContext } from './import-types';
import type { MatchedColumn } from './match-column';

/** A start time is at most this far from the calculated one of the same convention. */
export const MAX_MARGIN_MINUTES = 12;
/** An imsak that is only a precaution precedes Fajr by less. */
const MAX_IMSAK_MARGIN_MINUTES = 15;

export interface RoleAssignment {
  index: number;
  role: ColumnRole;
  /** Set if the user must confirm the role. */
  questionKind?: 'fajrOrIqamah' | 'columnRole';
}

interface PrayerColumns {
  name: PrayerName;
  start?: MatchedColumn;
  iqamah?: MatchedColumn;
  /** True if another column could be the start. */
  isStartAmbiguous?: boolean;
  /** True if several headers say iqamah, or if that of `iqamah` says start. */
  isIqamahAmbiguous?: boolean;
}

function isHanafiAsr({ times, isRounded, label }: MatchedColumn): boolean {
  const offset = calculateMedian(times.map(({ minute, reference }) => minute - reference.hanafiAsr));
  return label !== 'iqamah' && !isRounded && Math.abs(offset) <= MAX_MARGIN_MINUTES / 2;
}

function hasOnlyRoundTimes({ times }: MatchedColumn): boolean {
  return times.every(({ minute }) => minute % 5 === 0);
}

/** Of two Asr starts, keeps that of the user's madhab. */
function omitOtherAsr(columns: MatchedColumn[], { settings }: ImportContext): MatchedColumn[] {
  const shafiColumn = columns.find(({ offset }) => offset <= MAX_MARGIN_MINUTES);
  const hanafiColumn = columns.find(isHanafiAsr);
  if (shafiColumn === undefined || hanafiColumn === undefined) return columns;
  return columns.filter((column) => column !== (settings.madhab === 'hanafi' ? shafiColumn : hanafiColumn));
}

/** True for an Iftar column that is no earlier than Maghrib, and for a second Asr column with the same times. */
function isRedundant(column: MatchedColumn, prayerColumns: MatchedColumn[]): boolean {
  const starts = prayerColumns.filter(({ label }) => label === undefined || label === 'start');
  if (column.label === 'iftar') return starts.some(({ offset }) => offset <= column.offset);
  return (
    column.name === 'asr' &&
    starts.includes(column) &&
    starts.some(({ index, offset }) => index < column.index && Math.abs(offset - column.offset) <= 1)
  );
}

/** A mosque can call the adhan after the start, so an earlier column with the prayer's name takes precedence. */
function findStart(columns: MatchedColumn[]): MatchedColumn | undefined {
  const labelledStart = columns.find(({ label }) => label === 'start');
  if (labelledStart?.isAdhan) return columns.find((column) => column.isNamed || column === labelledStart);
  return labelledStart ?? columns[0];
}

/** `columns` are one prayer's, the earliest first. */
function splitColumns(name: PrayerName, columns: MatchedColumn[]): PrayerColumns {
  const marker = columns.find(({ label }) => label === 'imsak' || label === 'sunset');
  const labelledIqamahs = columns.filter(({ label }) => label === 'iqamah');
  const [labelledIqamah] = sortBy(labelledIqamahs, ({ index }) => index);
  const others = columns.filter((column) => column !== marker && column.label !== 'iqamah');
  const first = findStart(others);
  const hasSeveralIqamahs = labelledIqamahs.length > 1;
  const markerColumns = { name, start: marker, iqamah: labelledIqamah, isIqamahAmbiguous: hasSeveralIqamahs };
  if (first === undefined) return markerColumns;

  const followsMarker = marker !== undefined && first.offset - marker.offset >= MAX_IMSAK_MARGIN_MINUTES;
  if (followsMarker && first.label === 'sabah') return markerColumns;
  const laterColumns = others.slice(others.indexOf(first) + 1);
  const candidates = laterColumns.filter(({ label }) => label !== 'start');
  const iqamah = labelledIqamah ?? candidates.at(-1) ?? laterColumns.find(hasOnlyRoundTimes);
  return {
    name,
    start: first,
    iqamah,
    isIqamahAmbiguous: hasSeveralIqamahs || iqamah?.label === 'start',
    isStartAmbiguous:
      first.label !== 'start' && (followsMarker || candidates.length > (labelledIqamah ? 0 : 1)),
  };
}

/** A start that is a round time well after the calculated one is the congregation's time. */
function looksLikeIqamah({ start, iqamah }: PrayerColumns): boolean {
  return (
    iqamah === undefined &&
    start?.isRounded === true &&
    start.label !== 'start' &&
    start.offset > MAX_MARGIN_MINUTES / 2
  );
}

/** True if no convention starts Fajr as late as this column does. */
function isAfterLatestFajr({ times }: MatchedColumn): boolean {
  const offset = calculateMedian(times.map(({ minute, reference }) => minute - reference.latestFajr));
  return offset > MAX_MARGIN_MINUTES / 2;
}

function findFajrQuestionKind(
  { label, isRounded, offset }: MatchedColumn,
  { location }: ImportContext,
): RoleAssignment['questionKind'] {
  if (label === 'start') return undefined;
  if (label === 'imsak' && offset < -MAX_MARGIN_MINUTES / 2) return 'columnRole';
  const hasOneMethod = listRegionalMethods(location.countryCode).length === 1;
  const isLate = hasOneMethod && offset > MAX_MARGIN_MINUTES;
  return (isRounded && offset > 2) || isLate ? 'fajrOrIqamah' : undefined;
}

/** Decides which column is each prayer's start and iqamah. `isTitledIqamah`: the file's name or title says so. */
export function assignRoles(
  columns: MatchedColumn[],
  context: ImportContext,
  isTitledIqamah: boolean,
): RoleAssignment[] {
  const sortedColumns = sortBy(columns, ({ offset }) => offset);
  const prayers = PRAYER_NAMES.map((name) => {
    const prayerColumns = sortedColumns.filter((column) => column.name === name);
    const distinctColumns = prayerColumns.filter((column) => !isRedundant(column, prayerColumns));
    return splitColumns(name, name === 'asr' ? omitOtherAsr(distinctColumns, context) : distinctColumns);
  });
  const iqamahCount = prayers.filter(({ iqamah }) => iqamah !== undefined).length;
  const roundedCount = prayers.filter(looksLikeIqamah).length;
  const hasOnlyIqamah = iqamahCount === 0 && roundedCount >= (isTitledIqamah ? 2 : 4);
  const mayHaveOnlyIqamah = iqamahCount === 0 && !hasOnlyIqamah && (isTitledIqamah || roundedCount >= 2);

  function findStartQuestionKind(
    prayer: PrayerColumns,
    start: MatchedColumn,
  ): RoleAssignment['questionKind'] {
    // One unlabelled pair can also be an imsak and Fajr, or a sunset and Maghrib.
    const isOnlyPair = iqamahCount < 3 && prayer.iqamah !== undefined && prayer.iqamah.label !== 'iqamah';
    if (prayer.isStartAmbiguous || isOnlyPair) return 'columnRole';
    const mayBeIqamah = mayHaveOnlyIqamah && start.label !== 'start' && start.offset > MAX_MARGIN_MINUTES / 2;
    if (prayer.name !== 'fajr') return mayBeIqamah ? 'columnRole' : undefined;
    // Suhoor ends at this column, so its header alone is not believed.
    if (isAfterLatestFajr(start)) return 'fajrOrIqamah';
    if (prayer.iqamah !== undefined && start.label !== 'imsak') return undefined;
    return mayBeIqamah ? 'fajrOrIqamah' : findFajrQuestionKind(start, context);
  }

  const assignments: RoleAssignment[] = [];
  for (const prayer of prayers) {
    const { name } = prayer;
    const isStartIqamah = hasOnlyIqamah || (iqamahCount > 0 && looksLikeIqamah(prayer));
    const [start, iqamah] = isStartIqamah ? [undefined, prayer.start] : [prayer.start, prayer.iqamah];
    if (start)
      assignments.push({
        index: start.index,
        role: { kind: 'start', name },
        questionKind: findStartQuestionKind(prayer, start),
      });
    if (iqamah)
      assignments.push({
        index: iqamah.index,
        role: { kind: 'iqamah', name },
        questionKind: prayer.isIqamahAmbiguous ? 'columnRole' : undefined,
      });
  }
  const [sunrise] = sortBy(
    columns.filter(({ name }) => name === 'sunrise'),
    ({ offset }) => Math.abs(offset),
  );
  if (sunrise) assignments.push({ index: sunrise.index, role: { kind: 'start', name: 'sunrise' } });
  return assignments;
}
