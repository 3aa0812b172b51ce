import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { PRAYER_STATUSES, type PrayerStatus } from '../../domain/journal/journal-day';
import { sumBy } from '../../domain/math/statistics';
import type { PrayerReference } from '../../domain/notifications/notification-request';
import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { ListSection } from '../../ui/lists/list-section';
import { useContentWidth } from '../../ui/screen/content-width';
import { Text } from '../../ui/text/text';
import { estimateWidestWordEm } from '../../ui/text/text-width';
import { createStylesHook, useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { TEXT_VARIANTS } from '../../ui/tokens/typography';
import { StatusChoiceMark } from './prayer-mark';
import { PrayerStatusRow } from './prayer-status-row';
import { usePrayerLog } from './use-prayer-log';

/** At a text scale of 1. */
const NAME_WIDTH = 72;
const HEADING_GAP = 4;
/** The sheet's margins, and the card's padding and border. */
const RESERVED_WIDTH = 2 * (SCREEN_MARGIN + 15);

interface Column {
  status: PrayerStatus;
  heading: string;
  /** Fits the widest word of `heading`. */
  minWidth: number;
}

function TableRow({ columns, ...reference }: PrayerReference & { columns: Column[] }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const { prayerName, status, canLog, toggleStatus } = usePrayerLog(reference);
  return (
    <View style={styles.row}>
      <Text color={canLog ? 'text' : 'textSecondary'} style={styles.name}>
        {prayerName}
      </Text>
      {canLog ? (
        columns.map(({ status: choice, minWidth }) => (
          <Touchable
            key={choice}
            role="radio"
            aria-checked={choice === status}
            aria-label={t(`journal.prayerFacts.${choice}`, { prayer: prayerName })}
            onPress={() => toggleStatus(choice)}
            style={[styles.cell, styles.choice, { minWidth }]}
          >
            <StatusChoiceMark status={choice} isSelected={choice === status} />
          </Touchable>
        ))
      ) : (
        <Text variant="caption" color="textSecondary" align="center" style={styles.cell}>
          {t('journal.notBegun')}
        </Text>
      )}
    </View>
  );
}

/** The five prayers of `date`: a table with a column per status, or expanding rows where its headings do not fit. */
export function DayPrayers({ date }: { date: CivilDate }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const { textScale } = useTheme();
  const columnsWidth = useContentWidth() - RESERVED_WIDTH - NAME_WIDTH * textScale;
  const headingFontSize = TEXT_VARIANTS.label.fontSize * Math.max(textScale, 1);
  const columns = PRAYER_STATUSES.map((status): Column => {
    const heading = t(`journal.statuses.${status}`);
    const headingWidth = estimateWidestWordEm(heading) * headingFontSize + HEADING_GAP;
    return { status, heading, minWidth: Math.max(MIN_TARGET_SIZE, headingWidth) };
  });

  if (sumBy(columns, ({ minWidth }) => minWidth) > columnsWidth) {
    return (
      <ListSection>
        {PRAYER_NAMES.map((prayer) => (
          <PrayerStatusRow key={prayer} date={date} prayer={prayer} />
        ))}
      </ListSection>
    );
  }
  return (
    <ListSection>
      <View aria-hidden style={styles.headings}>
        {columns.map(({ status, heading, minWidth }) => (
          <Text
            key={status}
            variant="label"
            color="textSecondary"
            align="center"
            style={[styles.cell, styles.heading, { minWidth }]}
          >
            {heading}
          </Text>
        ))}
      </View>
      {PRAYER_NAMES.map((prayer) => (
        <TableRow key={prayer} date={date} prayer={prayer} columns={columns} />
      ))}
    </ListSection>
  );
}

const useStyles = createStylesHook(({ textScale }) => ({
  headings: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingStart: NAME_WIDTH * textScale,
    paddingTop: 10,
    paddingBottom: 8,
  },
  heading: { paddingHorizontal: HEADING_GAP / 2 },
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center' },
  name: { width: NAME_WIDTH * textScale },
  cell: { flexGrow: 1, width: 0 },
  choice: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
}));
