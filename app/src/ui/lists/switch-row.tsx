import type { ReactNode } from 'react';

import { Switch } from '../controls/switch';
import { useTheme } from '../theme';
import { CONTROL_ROW_STYLE, ControlRowContent } from './control-row-content';
import type { RowContentProps } from './row-content';

/** Holds a word of 15 letters at a text scale of 1. In a narrower row, the switch wraps below the title. */
const MIN_CONTENT_WIDTH = 115;

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row whose whole area toggles a switch. */
export function SwitchRow({ value, onChange, ...contentProps }: SwitchRowProps): ReactNode {
  const { textScale } = useTheme();
  return (
    <Switch label={contentProps.title} value={value} onChange={onChange} style={CONTROL_ROW_STYLE}>
      <ControlRowContent {...contentProps} minWidth={MIN_CONTENT_WIDTH * textScale} />
    </Switch>
  );
}
