import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../text/text';
import { createStylesHook } from '../theme';
import { MIN_TARGET_SIZE } from '../tokens/layout';
import { Touchable } from './touchable';

/** More segments take their widths from their labels, since an equal share would break a word. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, options.length > MAX_EQUAL_SEGMENT_COUNT && styles.fittedSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                scale={0.94}
                align="center"
                weight={isSelected ? 'medium' : 'regular'}
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, colorScheme, hasLargeText }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 14, backgroundColor: colors.surfaceVariant },
  segment: { flexGrow: 1, width: hasLargeText ? 'auto' : 0, minHeight: MIN_TARGET_SIZE, padding: 3 },
  fittedSegment: { width: 'auto' },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: 11,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  selectedThumb: { backgroundColor: colorScheme === 'dark' ? colors.border : colors.surface },
}));
