import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DHIKR_COLORS, type DhikrColor } from '../../../domain/adhkar/dhikr-records';
import { useLocale } from '../../../state/settings/locale';
import { Touchable } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/icons/icon';
import { SectionTitle } from '../../../ui/lists/list-section';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { DHIKR_PALETTE } from '../../../ui/tokens/dhikr-colors';
import { BORDER_WIDTH } from '../../../ui/tokens/layout';

const TARGET_SIZE = 46;

interface ColorPickerProps {
  value: DhikrColor | null;
  onChange: (color: DhikrColor | null) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const { t } = useLocale();
  const { colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <SectionTitle title={t('adhkar.form.color')} />
      <View role="radiogroup" aria-label={t('adhkar.form.color')} style={styles.options}>
        {[null, ...DHIKR_COLORS].map((color) => (
          <Touchable
            key={color ?? 'none'}
            role="radio"
            aria-label={t(`adhkar.colors.${color ?? 'none'}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.option, color === value && styles.selected]}
          >
            <View
              style={[
                styles.swatch,
                color === null
                  ? styles.emptySwatch
                  : { backgroundColor: DHIKR_PALETTE[color][colorScheme].strong },
              ]}
            >
              {color === value && (
                <Icon
                  icon={CheckIcon}
                  size={18}
                  weight="bold"
                  color={color === null ? 'text' : 'onPrimary'}
                />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  options: { flexDirection: 'row', justifyContent: 'space-between' },
  option: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    padding: 2,
    borderRadius: TARGET_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.text },
  swatch: { flex: 1, borderRadius: TARGET_SIZE / 2, alignItems: 'center', justifyContent: 'center' },
  emptySwatch: { borderWidth: BORDER_WIDTH, borderColor: colors.outline, backgroundColor: colors.surface },
}));
