import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { BACKGROUND_IDS, type BackgroundId } from '../../domain/appearance/appearance';
import { useLocale } from '../../state/settings/locale';
import { BACKGROUND_IMAGES } from '../../ui/backgrounds/background-images';
import { ThumbnailOption } from '../../ui/controls/thumbnail-option';

interface BackgroundOptionsProps {
  variant: 'portrait' | 'square';
  selectedId: BackgroundId | null;
  onSelect: (backgroundId: BackgroundId) => void;
  optionStyle: ViewStyle;
}

export function BackgroundOptions({
  variant,
  selectedId,
  onSelect,
  optionStyle,
}: BackgroundOptionsProps): ReactNode {
  const { t } = useLocale();
  return BACKGROUND_IDS.map((id) => (
    <ThumbnailOption
      key={id}
      label={t(`appearance.background.names.${id}`)}
      source={BACKGROUND_IMAGES[id][variant]}
      isSelected={id === selectedId}
      onSelect={() => onSelect(id)}
      style={optionStyle}
    />
  ));
}
