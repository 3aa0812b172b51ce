import { useAtomValue } from 'jotai/react';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { CalendarStarIcon } from 'phosphor-react-native/src/icons/CalendarStar';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import type { ReactNode } from 'react';

import { formatLocationName } from '../../i18n/format-location-name';
import { useRootNavigation } from '../../routes/root-routes';
import { backupStatusAtom } from '../../state/backup/backup-state';
import { locationAtom } from '../../state/location/location';
import { timesSourceLabelAtom } from '../../state/prayer/times-source';
import { hijriTodayLabelAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { TabHeader } from '../../ui/screen/screen-header';
import { useTabScrollRef } from '../../ui/screen/use-tab-scroll-ref';

export function MoreScreen(): ReactNode {
  const { t, localize } = useLocale();
  const { navigate } = useRootNavigation();
  const scrollRef = useTabScrollRef();
  const location = useAtomValue(locationAtom);
  const timesSourceLabel = useAtomValue(timesSourceLabelAtom);
  const hijriLabel = useAtomValue(hijriTodayLabelAtom);
  const backupStatus = useAtomValue(backupStatusAtom);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.More')} />
      <ScreenScrollView ref={scrollRef}>
        <ListSection title={t('settings.sections.worship')}>
          <ListRow icon={AlarmIcon} title={t('reminders.title')} onPress={() => navigate('Reminders')} />
          <ListRow icon={NotebookIcon} title={t('journal.title')} onPress={() => navigate('Journal')} />
          <ListRow icon={MoonStarsIcon} title={t('ramadan.title')} onPress={() => navigate('Ramadan')} />
          <ListRow icon={HeartIcon} title={t('cards.dailyTitle')} onPress={() => navigate('DailyCards')} />
        </ListSection>
        <ListSection title={t('settings.sections.prayer')}>
          <ListRow
            icon={SpeakerHighIcon}
            title={t('adhan.title')}
            onPress={() => navigate('AdhanSettings')}
          />
          <ListRow
            icon={MapPinIcon}
            title={t('location.title')}
            subtitle={location ? formatLocationName(location, { t, localize }) : t('prayer.chooseLocation')}
            onPress={() => navigate('Location')}
          />
          <ListRow
            icon={MosqueIcon}
            title={t('settings.calculation.title')}
            subtitle={timesSourceLabel}
            onPress={() => navigate('CalculationSettings')}
          />
          <ListRow
            icon={CalendarStarIcon}
            title={t('settings.hijri.title')}
            subtitle={hijriLabel}
            onPress={() => navigate('HijriSettings')}
          />
        </ListSection>
        <ListSection title={t('common.tabs.Quran')}>
          <ListRow icon={BookOpenTextIcon} title={t('khatmah.title')} onPress={() => navigate('Khatmah')} />
          <ListRow icon={HeadphonesIcon} title={t('recitation.title')} onPress={() => navigate('Reciters')} />
        </ListSection>
        <ListSection title={t('settings.sections.app')}>
          <ListRow icon={PaletteIcon} title={t('appearance.title')} onPress={() => navigate('Appearance')} />
          <ListRow
            icon={TranslateIcon}
            title={t('settings.language.title')}
            onPress={() => navigate('LanguageSettings')}
          />
          <ListRow icon={SquaresFourIcon} title={t('widgets.title')} onPress={() => navigate('Widgets')} />
          <ListRow
            icon={CloudArrowUpIcon}
            title={t('backup.title')}
            subtitle={t(`backup.status.${backupStatus}`)}
            onPress={() => navigate('Backup')}
          />
          <ListRow icon={InfoIcon} title={t('about.title')} onPress={() => navigate('About')} />
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}
