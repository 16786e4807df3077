import type { ReactElement } from 'react';

import { useServices } from '@/services';

import { PickerField, type PickerFieldProps } from './PickerField';

interface TimeFieldProps extends Omit<PickerFieldProps, 'value' | 'onPress'> {
  /** HH:mm on a 24-hour clock. */
  value: string | null;
  onChange: (value: string) => void;
}

export function TimeField({ value, onChange, ...props }: TimeFieldProps): ReactElement {
  const { datePicker } = useServices();

  async function pickTime(): Promise<void> {
    const time = await datePicker.pickTime({ value, title: props.label });
    if (time !== null) onChange(time);
  }

  return (
    <PickerField
      icon="time-outline"
      placeholder="Choose"
      value={value}
      onPress={pickTime}
      {...props}
    />
  );
}
