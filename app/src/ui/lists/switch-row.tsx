import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Switch } from '../controls/switch';
import { createStylesHook } from '../theme';
import { GAP } from '../tokens/layout';
import { ROW_STYLE, RowContent, type RowContentProps } from './row-content';

/** Holds a word of 15 letters at a text scale of 1. In a narrower row, the switch wraps below the title. */
const MIN_CONTENT_WIDTH = 115;

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row whose whole area toggles a switch. */
export function SwitchRow({ value, onChange, ...contentProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Switch label={contentProps.title} value={value} onChange={onChange} style={styles.row}>
      <View style={styles.content}>
        <RowContent {...contentProps} />
      </View>
    </Switch>
  );
}

const useStyles = createStylesHook(({ textScale }) => ({
  row: { ...ROW_STYLE, flexWrap: 'wrap', alignContent: 'center' },
  content: {
    flexGrow: 1,
    width: MIN_CONTENT_WIDTH * textScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
}));
