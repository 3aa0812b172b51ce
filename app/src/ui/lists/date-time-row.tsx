import { createContext, use, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Text } from '../text/text';
import { createStylesHook } from '../theme';
import { CONTROL_ROW_STYLE, ControlRowContent } from './control-row-content';
import type { RowContentProps } from './row-content';

export interface PickerRequest {
  mode: 'date' | 'time';
  label: string;
  /** Its UTC fields are the displayed date and time. */
  value: Date;
  minimumValue?: Date;
  onChange: (value: Date) => void;
  onClose: () => void;
}

/** Provides the function that renders the platform's picker. */
export const PickerRendererContext = createContext<(request: PickerRequest) => ReactNode>(() => null);

interface DateTimeRowProps extends RowContentProps, Omit<PickerRequest, 'label' | 'onClose'> {
  valueText: string;
}

/** A row that opens the platform's picker: below the row on iOS, in a dialog on Android. */
export function DateTimeRow({
  mode,
  value,
  minimumValue,
  valueText,
  onChange,
  ...contentProps
}: DateTimeRowProps): ReactNode {
  const styles = useStyles();
  const renderPicker = use(PickerRendererContext);
  const [isOpen, setIsOpen] = useState(false);
  const label = contentProps.title;
  const togglePicker = (): void => {
    // The keyboard of a text field would cover the picker on iOS.
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };
  return (
    <View>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={CONTROL_ROW_STYLE}
      >
        <ControlRowContent {...contentProps} />
        <View style={styles.value}>
          <Text weight="medium" color="primary">
            {valueText}
          </Text>
        </View>
      </Touchable>
      {isOpen &&
        renderPicker({ mode, label, value, minimumValue, onChange, onClose: () => setIsOpen(false) })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  value: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 12,
    backgroundColor: colors.primaryContainer,
  },
}));
