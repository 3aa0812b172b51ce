import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Stepper, type StepperProps } from '../controls/stepper';
import { CONTROL_ROW_STYLE, ControlRowContent } from './control-row-content';
import type { RowContentProps } from './row-content';

export function StepperRow({
  title,
  subtitle,
  icon,
  ...stepperProps
}: Omit<RowContentProps, 'isDestructive'> & Omit<StepperProps, 'label'>): ReactNode {
  return (
    <View style={CONTROL_ROW_STYLE}>
      <ControlRowContent title={title} subtitle={subtitle} icon={icon} />
      <Stepper label={title} {...stepperProps} />
    </View>
  );
}
