import type { ReactNode } from 'react';

import { ScriptText } from '../text/script-text';
import type { TextLanguage } from '../tokens/scripts';
import { ChoiceGrid, ChoiceTile } from './choice-tile';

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
  return (
    <ChoiceGrid label={label}>
      {options.map((option) => (
        <ChoiceTile
          key={option.code}
          isSelected={option.code === value}
          onSelect={() => onChange(option.code)}
        >
          <ScriptText language={option}>{option.nativeName}</ScriptText>
        </ChoiceTile>
      ))}
    </ChoiceGrid>
  );
}
