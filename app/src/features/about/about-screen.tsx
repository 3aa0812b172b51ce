import { Image } from 'expo-image';
import { useAtomValue } from 'jotai/react';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { installedIconIdAtom } from '../../state/appearance/app-icon';
import { useServices } from '../../state/core/services';
import { useLocale } from '../../state/settings/locale';
import { APP_ICON_IMAGES } from '../../ui/icons/app-icon-images';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { BORDER_WIDTH } from '../../ui/tokens/layout';

const PRIVACY_TOPICS = [
  { id: 'tracking', icon: ShieldCheckIcon },
  { id: 'location', icon: MapPinIcon },
  { id: 'requests', icon: CloudArrowDownIcon },
  { id: 'backup', icon: CloudArrowUpIcon },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const { navigate } = useRootNavigation();
  const { appInfo } = useServices();
  const iconId = useAtomValue(installedIconIdAtom);
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenScrollView>
        <HighlightCard style={styles.identity}>
          <View aria-hidden>
            <Image source={APP_ICON_IMAGES[iconId]} style={styles.icon} />
          </View>
          <Text variant="heading" color="onArtwork" align="center">
            {t('common.appName')}
          </Text>
          <Text variant="caption" color="onArtworkAccent" align="center">
            {t('about.version', { version: appInfo.version })}
          </Text>
        </HighlightCard>
        <ListSection>
          <ListRow
            icon={BooksIcon}
            title={t('about.sources.title')}
            subtitle={t('about.sources.summary')}
            onPress={() => navigate('Sources')}
          />
        </ListSection>
        <ListSection title={t('about.privacy.title')}>
          {PRIVACY_TOPICS.map(({ id, icon }) => (
            <ListRow
              key={id}
              icon={icon}
              title={t(`about.privacy.${id}.title`)}
              subtitle={t(`about.privacy.${id}.message`)}
            />
          ))}
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  identity: { alignItems: 'center', paddingVertical: 20 },
  icon: {
    width: 84,
    height: 84,
    borderRadius: 20,
    marginBottom: 10,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.onArtworkAccent,
  },
}));
