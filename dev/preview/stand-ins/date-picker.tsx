import { format, parseISO } from 'date-fns';

import { palettes, radii, sizes, spacing } from '@/constants/theme';
import type { DatePickerProps } from '@/services/date-picker';

const INPUT_FORMAT = 'yyyy-MM-dd';

export function PreviewDatePicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DatePickerProps) {
  const colors = palettes[colorScheme];
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={format(value, INPUT_FORMAT)}
      min={minimumDate && format(minimumDate, INPUT_FORMAT)}
      max={maximumDate && format(maximumDate, INPUT_FORMAT)}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) onChange(parseISO(target.value));
      }}
      style={{
        colorScheme,
        height: sizes.field,
        paddingInline: spacing.lg,
        border: 'none',
        borderRadius: radii.card,
        background: colors.surface,
        color: colors.text,
        font: '500 16px Inter, system-ui, sans-serif',
      }}
    />
  );
}
