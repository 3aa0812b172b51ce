import { useAtomValue, useSetAtom } from 'jotai/react';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { BACKGROUND_IDS } from '../../domain/appearance/appearance';
import { updateAppearanceAtom } from '../../state/appearance/appearance';
import {
  photoUriAtom,
  pickBackgroundPhotoAtom,
  removeBackgroundPhotoAtom,
  wallpaperAtom,
  type PhotoPickResult,
} from '../../state/appearance/wallpaper';
import { useLocale } from '../../state/settings/locale';
import { BACKGROUND_IMAGES } from '../../ui/backgrounds/background-images';
import { Button } from '../../ui/controls/button';
import { ThumbnailOption } from '../../ui/controls/thumbnail-option';
import { Banner } from '../../ui/feedback/banner';
import { Icon, type IconComponent } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { OptionGroup, OptionSection } from './option-section';

function OptionLabel({ icon, label }: { icon: IconComponent; label: string }): ReactNode {
  return (
    <>
      <Icon icon={icon} size={24} weight="duotone" color="primary" />
      <Text variant="label" align="center">
        {label}
      </Text>
    </>
  );
}

export function BackgroundSection(): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const styles = useStyles();
  const wallpaper = useAtomValue(wallpaperAtom);
  const photoUri = useAtomValue(photoUriAtom);
  const updateAppearance = useSetAtom(updateAppearanceAtom);
  const pickBackgroundPhoto = useSetAtom(pickBackgroundPhotoAtom);
  const removePhoto = useSetAtom(removeBackgroundPhotoAtom);
  const [pickStatus, setPickStatus] = useState<PhotoPickResult | 'idle' | 'picking'>('idle');

  const pickPhoto = (): void => {
    if (pickStatus === 'picking') return;
    setPickStatus('picking');
    void pickBackgroundPhoto().then(setPickStatus);
  };

  return (
    <OptionSection title={t('appearance.background.title')}>
      {pickStatus === 'failed' && <Banner tone="error" message={t('appearance.background.photoFailed')} />}
      {wallpaper?.kind === 'photo' && (
        <View style={styles.photoActions}>
          <Button
            variant="secondary"
            label={t('appearance.background.changePhoto')}
            isBusy={pickStatus === 'picking'}
            onPress={pickPhoto}
            style={styles.photoAction}
          />
          <Button
            variant="plain"
            label={t('appearance.background.removePhoto')}
            onPress={removePhoto}
            style={styles.photoAction}
          />
        </View>
      )}
      <OptionGroup label={t('appearance.background.title')}>
        <ThumbnailOption
          label={t('appearance.background.none')}
          isSelected={wallpaper === null}
          onSelect={() => updateAppearance({ backgroundId: 'none' })}
          style={styles.option}
        >
          <OptionLabel icon={ProhibitIcon} label={t('appearance.background.none')} />
        </ThumbnailOption>
        <ThumbnailOption
          label={t('appearance.background.photo')}
          source={photoUri === null ? undefined : { uri: photoUri }}
          isSelected={wallpaper?.kind === 'photo'}
          onSelect={photoUri === null ? pickPhoto : () => updateAppearance({ backgroundId: 'photo' })}
          style={styles.option}
        >
          {pickStatus === 'picking' ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <OptionLabel icon={ImageIcon} label={t('appearance.background.photo')} />
          )}
        </ThumbnailOption>
        {BACKGROUND_IDS.map((id) => (
          <ThumbnailOption
            key={id}
            label={t(`appearance.background.names.${id}`)}
            source={BACKGROUND_IMAGES[id].portrait}
            isSelected={wallpaper?.id === id}
            onSelect={() => updateAppearance({ backgroundId: id })}
            style={styles.option}
          />
        ))}
      </OptionGroup>
    </OptionSection>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  option: { width: hasLargeText ? '33.3%' : '25%', aspectRatio: 0.64 },
  photoActions: { flexDirection: 'row', flexWrap: 'wrap', padding: 4 },
  photoAction: { flexGrow: 1 },
}));
