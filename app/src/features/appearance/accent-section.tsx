import { getEmbeddedVerse } from '@remembrance/content/quran/embedded-verses';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ACCENT_IDS, type AccentId } from '../../domain/appearance/appearance';
import { appearanceAtom, updateAppearanceAtom } from '../../state/appearance/appearance';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { StarDivider } from '../../ui/ornaments/star-divider';
import { StarPattern } from '../../ui/ornaments/star-pattern';
import { QuranPassage } from '../../ui/text/quran-passage';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { ACCENTS } from '../../ui/tokens/colors';
import { OptionGroup, OptionSection } from './option-section';

function AccentPreview({ accentId }: { accentId: AccentId }): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  return (
    <View style={useStyles().preview}>
      <StarPattern color={colors.accent} opacity={0.14} />
      <QuranPassage verses={[getEmbeddedVerse(1, 2)]} align="center" />
      <StarDivider />
      <Text variant="caption" weight="medium" color="accentText" align="center">
        {t(`appearance.accent.names.${accentId}`)}
      </Text>
    </View>
  );
}

export function AccentSection(): ReactNode {
  const { t } = useLocale();
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const { accentId } = useAtomValue(appearanceAtom);
  const updateAppearance = useSetAtom(updateAppearanceAtom);
  return (
    <OptionSection title={t('appearance.accent.title')}>
      <AccentPreview accentId={accentId} />
      <OptionGroup label={t('appearance.accent.title')}>
        {ACCENT_IDS.map((id) => {
          const { accent } = ACCENTS[id][colorScheme];
          const isSelected = id === accentId;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-label={t(`appearance.accent.names.${id}`)}
              aria-checked={isSelected}
              onPress={() => updateAppearance({ accentId: id })}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && { borderColor: accent }]}>
                <View style={[styles.swatch, { backgroundColor: accent }]}>
                  {isSelected && <Icon icon={CheckIcon} size={18} weight="bold" color="surface" />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </OptionGroup>
    </OptionSection>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: {
    gap: 4,
    margin: 4,
    padding: 12,
    borderRadius: 14,
    overflow: 'hidden',
    backgroundColor: colors.accentContainer,
  },
  option: { width: '20%', alignItems: 'center', paddingVertical: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: 23, borderColor: 'transparent' },
  swatch: { width: 38, height: 38, borderRadius: 19, alignItems: 'center', justifyContent: 'center' },
}));
