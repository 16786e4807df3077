import type { ReactElement } from 'react';

import { formatWeekdayDate, type CalendarDate } from '@/lib/calendarDate';
import { useServices } from '@/services';

import { PickerField, type PickerFieldProps } from './PickerField';

interface DateFieldProps extends Omit<PickerFieldProps, 'value' | 'onPress' | 'onClear'> {
  value: CalendarDate | null;
  /** Receives null only when `isClearable` is set. */
  onChange: (value: CalendarDate | null) => void;
  isClearable?: boolean;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField({
  value,
  onChange,
  isClearable = false,
  minimumDate,
  maximumDate,
  ...props
}: DateFieldProps): ReactElement {
  const { datePicker } = useServices();

  async function pickDate(): Promise<void> {
    const date = await datePicker.pickDate({ value, title: props.label, minimumDate, maximumDate });
    if (date !== null) onChange(date);
  }

  function clearDate(): void {
    onChange(null);
  }

  return (
    <PickerField
      icon="calendar-outline"
      placeholder={isClearable ? 'None' : 'Choose a date'}
      value={value ? formatWeekdayDate(value) : null}
      onPress={pickDate}
      onClear={isClearable ? clearDate : undefined}
      {...props}
    />
  );
}
