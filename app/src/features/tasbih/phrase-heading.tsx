import type { ReactNode } from 'react';

import { getTextDirection } from '../../domain/adhkar/text-direction';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text } from '../../ui/text/text';

/** A longer phrase is smaller, which leaves room for the beads. */
function getTextScale(text: string): number {
  if (text.length <= 32) return 1.6;
  return text.length <= 90 ? 1.15 : 0.85;
}

export function PhraseHeading({ text }: { text: string }): ReactNode {
  const scale = getTextScale(text);
  return getTextDirection(text) === 'rtl' ? (
    <ArabicText align="center" scale={scale}>
      {text}
    </ArabicText>
  ) : (
    <Text variant="heading" weight="regular" direction="ltr" align="center" scale={Math.min(scale, 1.15)}>
      {text}
    </Text>
  );
}
