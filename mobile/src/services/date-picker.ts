import type { ComponentType } from 'react';

export interface DatePickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (date: Date) => void;
  /** Called when a picker that is a dialog has closed. The caller then unmounts it. */
  onClose: () => void;
}

/** The system's calendar, shown while it is mounted: inline on iOS, as a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
