import { useAtomValue, useSetAtom } from 'jotai/react';
import { FileArrowDownIcon } from 'phosphor-react-native/src/icons/FileArrowDown';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import { formatLocationName } from '../../i18n/format-location-name';
import { useRootNavigation } from '../../routes/root-routes';
import {
  hasActiveTimetableAtom,
  removeTimetableAtom,
  timetableRangeAtom,
} from '../../state/mosque/timetable';
import { endDeviationAtom } from '../../state/mosque/timetable-end';
import { formatPrayerName } from '../../state/prayer/format-prayer-name';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { timesSourceLabelAtom } from '../../state/prayer/times-source';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { TimeStrip } from '../../ui/surfaces/time-strip';
import { Text } from '../../ui/text/text';
import { formatDateRange } from './format-date-range';
import { formatDeviation } from './format-deviation';
import { IqamahSection } from './iqamah-section';
import { UnlinkedMosquesSection } from './unlinked-mosques-section';

interface MyMosqueScreenProps {
  schedule: PrayerSchedule;
  /** Says what blocks alerts, if anything does. */
  alertNotice: ReactNode;
}

export function MyMosqueScreen({ schedule, alertNotice }: MyMosqueScreenProps): ReactNode {
  const locale = useLocale();
  const { t, formatTimeParts, formatDetails } = locale;
  const { navigate } = useRootNavigation();
  const range = useAtomValue(timetableRangeAtom);
  const hasActiveTimetable = useAtomValue(hasActiveTimetableAtom);
  const deviation = useAtomValue(endDeviationAtom);
  const sourceLabel = useAtomValue(timesSourceLabelAtom);
  const removeTimetable = useSetAtom(removeTimetableAtom);
  const { location, todayTimes } = schedule;
  return (
    <Screen>
      <ScreenHeader title={t('myMosque.title')} subtitle={formatLocationName(location, locale)} />
      <ScreenScrollView>
        <HighlightCard style={styles.card}>
          <Text variant="caption" color="onArtworkAccent" align="center">
            {formatDetails([t('calendar.today'), sourceLabel])}
          </Text>
          <TimeStrip
            isOnArtwork
            items={PRAYER_NAMES.map((name) => ({
              label: formatPrayerName(name, todayTimes.date, t),
              time: formatTimeParts(todayTimes[name], location.timeZone).clock,
            }))}
          />
        </HighlightCard>
        {alertNotice}
        {deviation && !deviation.isMatchable && <Banner message={formatDeviation(deviation, locale)} />}
        <UnlinkedMosquesSection />
        <ListSection>
          {range && (
            <ListRow
              icon={TableIcon}
              title={t('myMosque.timetable')}
              subtitle={formatDateRange(range, locale)}
              onPress={() => navigate('Timetable')}
            />
          )}
          <ListRow
            icon={FileArrowDownIcon}
            title={t('timetableImport.title')}
            subtitle={t('timetableImport.subtitle')}
            onPress={() => navigate('TimetableImport')}
          />
          {(!hasActiveTimetable || deviation?.isMatchable) && (
            <ListRow
              icon={SlidersHorizontalIcon}
              title={t('mosque.title')}
              subtitle={deviation?.isMatchable ? formatDeviation(deviation, locale) : t('mosque.subtitle')}
              onPress={() => navigate('MosqueSettings')}
            />
          )}
        </ListSection>
        <IqamahSection schedule={schedule} />
        {range && (
          <ListSection>
            <ListRow
              icon={TrashIcon}
              title={t('myMosque.remove')}
              isDestructive
              hasCaret={false}
              onPress={removeTimetable}
            />
          </ListSection>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 8, paddingTop: 12, paddingBottom: 8 } });
