import { useAtom } from 'jotai/react';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listDaytimeIntervals } from '../../domain/prayer/daytime-intervals';
import type { PrayerTimes } from '../../domain/prayer/prayer-times';
import { showsDaytimeIntervalsAtom } from '../../state/prayer/daytime-intervals';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { GAP } from '../../ui/tokens/layout';
import { DaylightBar, IntervalSwatch } from './daylight-bar';

/** Duha and the disliked times, below the switch that shows them. */
export function DaytimeIntervalsSection({
  times,
  timeZone,
}: {
  times: PrayerTimes;
  timeZone: string;
}): ReactNode {
  const { t, formatTime } = useLocale();
  const [isShown, setIsShown] = useAtom(showsDaytimeIntervalsAtom);
  const intervals = isShown ? listDaytimeIntervals(times) : [];
  return (
    <ListSection footer={isShown ? t('prayer.intervals.hint') : undefined}>
      <SwitchRow
        icon={SunIcon}
        title={t('prayer.intervals.title')}
        subtitle={t('prayer.approximate')}
        value={isShown}
        onChange={setIsShown}
      />
      {intervals.length > 0 && <DaylightBar times={times} intervals={intervals} />}
      {intervals.map(({ name, start, end }) => (
        <View key={name} style={styles.interval}>
          <IntervalSwatch name={name} />
          <View style={styles.row}>
            <ListRow
              title={t(`prayer.intervals.names.${name}`)}
              subtitle={t(name === 'duha' ? 'prayer.intervals.recommended' : 'prayer.intervals.disliked')}
              value={t('prayer.intervals.range', {
                start: formatTime(start, timeZone),
                end: formatTime(end, timeZone),
              })}
            />
          </View>
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  interval: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  row: { flex: 1 },
});
