import { useAtom } from 'jotai/react';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import type { ReactNode } from 'react';

import { listDaytimeIntervals } from '../../domain/prayer/daytime-intervals';
import type { PrayerTimes } from '../../domain/prayer/prayer-times';
import { showsDaytimeIntervalsAtom } from '../../state/prayer/daytime-intervals';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { SwitchRow } from '../../ui/lists/switch-row';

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
  return (
    <ListSection footer={isShown ? t('prayer.intervals.hint') : undefined}>
      <SwitchRow
        icon={SunIcon}
        title={t('prayer.intervals.title')}
        subtitle={t('prayer.approximate')}
        value={isShown}
        onChange={setIsShown}
      />
      {isShown &&
        listDaytimeIntervals(times).map(({ name, start, end }) => (
          <ListRow
            key={name}
            title={t(`prayer.intervals.names.${name}`)}
            subtitle={t(name === 'duha' ? 'prayer.intervals.recommended' : 'prayer.intervals.disliked')}
            value={t('prayer.intervals.range', {
              start: formatTime(start, timeZone),
              end: formatTime(end, timeZone),
            })}
          />
        ))}
    </ListSection>
  );
}
