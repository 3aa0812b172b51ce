import { useAtomValue } from 'jotai/react';
import { CalendarStarIcon } from 'phosphor-react-native/src/icons/CalendarStar';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { locationAtom } from '../../state/location/location';
import { hijriTodayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom } from '../../state/settings/settings';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { TabHeader } from '../../ui/screen/screen-header';

export function MoreScreen(): ReactNode {
  const { t, language, formatHijriDate } = useLocale();
  const { navigate } = useRootNavigation();
  const location = useAtomValue(locationAtom);
  const { method } = useAtomValue(prayerSettingsAtom);
  const hijriToday = useAtomValue(hijriTodayAtom);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.More')} />
      <ScreenScrollView>
        <ListSection title={t('settings.sections.prayer')}>
          <ListRow
            icon={MapPinIcon}
            title={t('location.title')}
            subtitle={location?.cityName[language] ?? t('prayer.chooseLocation')}
            onPress={() => navigate('Location')}
          />
          <ListRow
            icon={MosqueIcon}
            title={t('settings.calculation.title')}
            subtitle={t(`settings.methods.${method}`)}
            onPress={() => navigate('CalculationSettings')}
          />
          <ListRow
            icon={CalendarStarIcon}
            title={t('settings.hijri.title')}
            subtitle={formatHijriDate(hijriToday)}
            onPress={() => navigate('HijriSettings')}
          />
        </ListSection>
        <ListSection title={t('settings.sections.app')}>
          <ListRow icon={PaletteIcon} title={t('appearance.title')} onPress={() => navigate('Appearance')} />
          <ListRow
            icon={TranslateIcon}
            title={t('settings.language.title')}
            onPress={() => navigate('LanguageSettings')}
          />
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}
