import type { ReactNode } from 'react';

import { useTheme } from '../theme';
import { ScriptText } from './script-text';
import { Text, type TextProps } from './text';

/** A passage in the interface language. It differs from Text where controls use other letters than books do. */
export function ReadingText(props: Omit<TextProps, 'weight' | 'direction'>): ReactNode {
  return useTheme().language.script === 'nastaliq' ? <ScriptText {...props} /> : <Text {...props} />;
}
