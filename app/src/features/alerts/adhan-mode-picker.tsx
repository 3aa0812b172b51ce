import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ADHAN_MODES, type AdhanMode } from '../../domain/adhan/adhan-settings';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconComponent } from '../../ui/icons/icon';
import { SectionTitle } from '../../ui/lists/list-section';
import { useCardStyle } from '../../ui/surfaces/card';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { CONTROL_RADIUS, GAP } from '../../ui/tokens/layout';

export const ADHAN_MODE_ICONS: Record<AdhanMode, IconComponent> = {
  adhan: SpeakerHighIcon,
  tone: BellIcon,
  silent: SpeakerSlashIcon,
  off: BellSlashIcon,
};

interface AdhanModePickerProps {
  label: string;
  value: AdhanMode;
  onChange: (mode: AdhanMode) => void;
}

export function AdhanModePicker({ label, value, onChange }: AdhanModePickerProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const cardStyle = useCardStyle();
  return (
    <View style={styles.section}>
      <SectionTitle title={label} />
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {ADHAN_MODES.map((mode) => {
          const isSelected = mode === value;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(mode)}
              style={[cardStyle, styles.option, isSelected && styles.selected]}
            >
              <Icon
                icon={ADHAN_MODE_ICONS[mode]}
                size={24}
                weight={isSelected ? 'fill' : 'regular'}
                color={color}
              />
              <Text variant="caption" weight={isSelected ? 'medium' : 'regular'} color={color} align="center">
                {t(`adhan.modes.${mode}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  section: { gap: 7 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    width: hasLargeText ? '40%' : 0,
    alignItems: 'center',
    gap: 4,
    borderRadius: CONTROL_RADIUS,
    paddingHorizontal: 4,
    paddingVertical: GAP,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
