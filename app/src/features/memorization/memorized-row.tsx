import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactNode } from 'react';

import type { VerseSpan } from '../../domain/memorization/memorized-spans';
import { useLocale } from '../../state/settings/locale';
import { SwitchRow } from '../../ui/lists/switch-row';
import { formatSpan } from './format-span';
import { useMemorized } from './use-memorized';

export function MemorizedRow({ span }: { span: VerseSpan }): ReactNode {
  const locale = useLocale();
  const [isMemorized, toggleMemorized] = useMemorized(span);
  return (
    <SwitchRow
      icon={SealCheckIcon}
      title={locale.t('memorization.memorized')}
      subtitle={formatSpan(span, locale)}
      value={isMemorized}
      onChange={toggleMemorized}
    />
  );
}
