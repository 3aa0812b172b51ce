import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceMark } from '../lists/choice-row';
import { ScriptText } from '../text/script-text';
import { createStylesHook } from '../theme';
import { CONTROL_RADIUS } from '../tokens/layout';
import type { TextLanguage } from '../tokens/scripts';
import { Touchable } from './touchable';

interface LanguageGridProps<Code> {
  label: string;
  options: (TextLanguage & { code: Code; nativeName: string })[];
  value: Code;
  onChange: (code: Code) => void;
}

/** A choice among languages, each named in its own script. */
export function LanguageGrid<Code extends string>({
  label,
  options,
  value,
  onChange,
}: LanguageGridProps<Code>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option.code}
          role="radio"
          aria-checked={option.code === value}
          onPress={() => onChange(option.code)}
          style={[styles.option, option.code === value && styles.selectedOption]}
        >
          <ScriptText language={option}>{option.nativeName}</ScriptText>
          <ChoiceMark isSelected={option.code === value} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 8 },
  option: {
    width: hasLargeText ? '100%' : '48.8%',
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
