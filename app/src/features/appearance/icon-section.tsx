import { useAtomValue, useSetAtom } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { APP_ICON_IDS, type AppIconId } from '../../domain/appearance/appearance';
import { chooseAppIconAtom, installedIconIdAtom, preferredIconIdAtom } from '../../state/appearance/app-icon';
import { useServices } from '../../state/core/services';
import { useLocale } from '../../state/settings/locale';
import { ThumbnailOption } from '../../ui/controls/thumbnail-option';
import { Banner } from '../../ui/feedback/banner';
import { APP_ICON_IMAGES } from '../../ui/icons/app-icon-images';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { OptionGroup, OptionSection } from './option-section';

export function IconSection(): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const { appIcon } = useServices();
  const installedIconId = useAtomValue(installedIconIdAtom);
  const preferredIconId = useAtomValue(preferredIconIdAtom);
  const chooseAppIcon = useSetAtom(chooseAppIconAtom);
  const [unconfirmedIconId, setUnconfirmedIconId] = useState<AppIconId | null>(null);

  const selectIcon = (iconId: AppIconId): void => {
    if (appIcon.closesAppOnChange && iconId !== installedIconId) setUnconfirmedIconId(iconId);
    else chooseAppIcon(iconId);
  };

  return (
    <OptionSection title={t('appearance.icon.title')}>
      <OptionGroup label={t('appearance.icon.title')}>
        {APP_ICON_IDS.map((id) => (
          <View key={id} style={styles.option}>
            <ThumbnailOption
              label={t(`appearance.icon.names.${id}`)}
              source={APP_ICON_IMAGES[id]}
              isSelected={id === installedIconId}
              onSelect={() => selectIcon(id)}
              style={styles.thumbnail}
            />
            <Text aria-hidden variant="caption" color="textSecondary" align="center">
              {t(`appearance.icon.names.${id}`)}
            </Text>
          </View>
        ))}
      </OptionGroup>
      {appIcon.closesAppOnChange && preferredIconId !== installedIconId && (
        <Banner
          message={t('appearance.icon.notInstalled', { name: t(`appearance.icon.names.${preferredIconId}`) })}
          action={{ label: t('appearance.icon.apply'), onPress: () => selectIcon(preferredIconId) }}
        />
      )}
      <ConfirmSheet
        isVisible={unconfirmedIconId !== null}
        title={t('appearance.icon.confirmTitle')}
        message={t('appearance.icon.confirmMessage')}
        confirmLabel={t('appearance.icon.confirm')}
        onConfirm={() => chooseAppIcon(unconfirmedIconId ?? installedIconId)}
        onClose={() => setUnconfirmedIconId(null)}
      />
    </OptionSection>
  );
}

const useStyles = createStylesHook(({ textScale }) => ({
  option: { width: textScale > 1.2 ? '50%' : '25%', paddingBottom: 2 },
  thumbnail: { width: '100%', aspectRatio: 1 },
}));
