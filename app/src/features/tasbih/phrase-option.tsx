import { useAtomValue } from 'jotai/react';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTextDirection } from '../../domain/adhkar/text-direction';
import { truncateText } from '../../domain/adhkar/truncate-text';
import type { TasbihPhrase } from '../../domain/tasbih/phrase';
import { useLocale } from '../../state/settings/locale';
import { getTallyAtom } from '../../state/tasbih/tallies';
import { Touchable } from '../../ui/controls/touchable';
import { BeadsIcon } from '../../ui/icons/beads-icon';
import { Icon } from '../../ui/icons/icon';
import { useCardStyle } from '../../ui/surfaces/card';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { PhraseMeaning } from './phrase-meaning';

const MAX_EXCERPT_LENGTH = 90;

interface PhraseOptionProps {
  phrase: TasbihPhrase;
  isSelected: boolean;
  onSelect: () => void;
}

/** A phrase with its meaning, target and lifetime total. */
export function PhraseOption({ phrase, isSelected, onSelect }: PhraseOptionProps): ReactNode {
  const { t, formatDetails } = useLocale();
  const cardStyle = useCardStyle();
  const styles = useStyles();
  const { lifetimeCount } = useAtomValue(getTallyAtom(phrase.id));
  const text = truncateText(phrase.text, MAX_EXCERPT_LENGTH);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[cardStyle, styles.option, isSelected && styles.selected]}
    >
      {getTextDirection(text) === 'rtl' ? (
        <ArabicText align="center" scale={0.92}>
          {text}
        </ArabicText>
      ) : (
        <Text variant="headline" weight="regular" direction="ltr" align="center">
          {text}
        </Text>
      )}
      <PhraseMeaning meaning={phrase.meaning} variant="caption" />
      <View style={styles.footer}>
        <Icon icon={BeadsIcon} size={18} color="accentText" />
        <Text variant="caption" color="accentText" style={styles.details}>
          {formatDetails([
            t('tasbih.targetValue', { target: phrase.target }),
            lifetimeCount === 0
              ? t('tasbih.notStarted')
              : t('tasbih.lifetimeTotal', { total: lifetimeCount }),
          ])}
        </Text>
        <Icon
          icon={isSelected ? CheckCircleIcon : CircleIcon}
          size={22}
          weight={isSelected ? 'fill' : 'light'}
          color={isSelected ? 'accentText' : 'outline'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: { paddingVertical: 10 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 6 },
  details: { flex: 1 },
}));
