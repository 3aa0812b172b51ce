import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Stepper, type StepperProps } from '../controls/stepper';
import { createStylesHook } from '../theme';
import { GAP } from '../tokens/layout';
import { ROW_STYLE, RowContent, type RowContentProps } from './row-content';

export function StepperRow({
  title,
  subtitle,
  icon,
  ...stepperProps
}: Omit<RowContentProps, 'isDestructive'> & Omit<StepperProps, 'label'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <RowContent title={title} subtitle={subtitle} icon={icon} />
      </View>
      <Stepper label={title} {...stepperProps} />
    </View>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  row: { ...ROW_STYLE, flexWrap: 'wrap', alignContent: 'center' },
  content: {
    flexGrow: 1,
    width: hasLargeText ? '100%' : 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
}));
