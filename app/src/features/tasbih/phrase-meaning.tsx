import type { ReactNode } from 'react';

import type { TasbihPhrase } from '../../domain/tasbih/phrase';
import { useLocale } from '../../state/settings/locale';
import { ScriptText, type ScriptTextProps } from '../../ui/text/script-text';

type PhraseMeaningProps = Pick<TasbihPhrase, 'meaning'> & Pick<ScriptTextProps, 'variant' | 'style'>;

export function PhraseMeaning({ meaning, ...textProps }: PhraseMeaningProps): ReactNode {
  const { readsArabic } = useLocale();
  if (readsArabic || meaning === null) return null;
  return (
    <ScriptText language={meaning.language} color="textSecondary" align="center" {...textProps}>
      {meaning.text}
    </ScriptText>
  );
}
