import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../../services/alert-services';

/** The pickers show the UTC fields of `value`, so the device's time zone and DST have no effect. */
const TIME_ZONE_NAME = 'GMT';

export function IosDateTimePicker({
  mode,
  label,
  value,
  minimumValue,
  language,
  uses24HourClock,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="spinner"
      value={value}
      minimumDate={minimumValue}
      timeZoneName={TIME_ZONE_NAME}
      // UIDatePicker takes its calendar and hour cycle from the locale.
      locale={`${language}@calendar=gregorian;hours=${uses24HourClock ? 'h23' : 'h12'}`}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

/** Opens the dialog once. The library's component would reset the selection on each render of its parent. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumValue,
  uses24HourClock,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate: minimumValue,
      timeZoneName: TIME_ZONE_NAME,
      is24Hour: uses24HourClock,
      onValueChange(_event, date) {
        onClose();
        onChange(date);
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center', maxWidth: '100%' } });
