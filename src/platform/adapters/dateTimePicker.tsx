import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '../services';

/** The library's component reopens its dialog whenever a callback changes; this opens it once. */
export function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, value, minimumDate, maximumDate, prefersWheels } = props;
  const handleChange = useEffectEvent((date: Date) => props.onChange(date));
  const handleDismiss = useEffectEvent(() => props.onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      display: prefersWheels ? 'spinner' : 'default',
      is24Hour: true,
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function IosPicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      // The picker has a fixed width, which exceeds the dialog's content on a narrow phone.
      style={{ alignSelf: 'center' }}
      mode={props.mode}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      display={props.mode === 'time' || props.prefersWheels ? 'spinner' : 'inline'}
      locale={props.language}
      themeVariant={props.isDark ? 'dark' : 'light'}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
