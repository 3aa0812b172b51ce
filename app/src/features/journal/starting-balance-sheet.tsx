import type { ReactNode } from 'react';

import { parseIntegerInput } from '../../domain/input/parse-number-input';
import { useLocale } from '../../state/settings/locale';
import { NumberSheet } from '../../ui/sheets/number-sheet';
import type { SheetProps } from '../../ui/sheets/sheet';

interface StartingBalanceSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  label: string;
  /** The current balance, which the submitted count replaces. */
  count: number;
  max: number;
  onSubmit: (count: number) => void;
}

export function StartingBalanceSheet({ count, ...props }: StartingBalanceSheetProps): ReactNode {
  const { t, formatDigits } = useLocale();
  return (
    <NumberSheet
      {...props}
      initialText={formatDigits(count)}
      rangeMessage={t('journal.makeUp.range', { max: props.max })}
      submitLabel={t('common.save')}
      min={0}
      parseNumber={parseIntegerInput}
    />
  );
}
