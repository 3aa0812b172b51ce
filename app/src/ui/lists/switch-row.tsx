import type { ReactNode } from 'react';

import { Switch } from '../controls/switch';
import { ROW_STYLE, RowContent, type RowContentProps } from './row-content';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row whose whole area toggles a switch. */
export function SwitchRow({ value, onChange, ...contentProps }: SwitchRowProps): ReactNode {
  return (
    <Switch label={contentProps.title} value={value} onChange={onChange} style={ROW_STYLE}>
      <RowContent {...contentProps} />
    </Switch>
  );
}
