import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../date-picker';

export function NativeDatePicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
  onClose,
}: DatePickerProps) {
  const dateProps = { mode: 'date', value, minimumDate, maximumDate } as const;
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...dateProps}
        display="inline"
        themeVariant={colorScheme}
        accentColor={accentColor}
        onValueChange={(_event, date) => onChange(date)}
      />
    );
  }
  return (
    <DateTimePicker
      {...dateProps}
      onValueChange={(_event, date) => {
        onClose();
        onChange(date);
      }}
      onDismiss={onClose}
    />
  );
}
