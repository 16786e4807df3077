import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';

import type { DatePicker } from '@/services';

import { IosPickerHost, openIosPicker, type PickerRequest } from './IosPickerHost';

// The pickers run in UTC, where no date or time falls into a daylight saving gap.
const TIME_ZONE = 'UTC';
const DEFAULT_TIME = '06:00';

function parseDateTime(date: string, time = '12:00'): Date {
  return new Date(`${date}T${time}:00Z`);
}

function openAndroidPicker(request: PickerRequest): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...request.pickerProps,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function openPicker(request: PickerRequest): Promise<Date | null> {
  return Platform.OS === 'android' ? openAndroidPicker(request) : openIosPicker(request);
}

export const datePicker: DatePicker = {
  async pickDate({ title, value, minimumDate, maximumDate }) {
    let initialDate = value ?? format(new Date(), 'yyyy-MM-dd');
    // iOS shows an out-of-range value as the nearest bound, without reporting a change.
    if (minimumDate && initialDate < minimumDate) initialDate = minimumDate;
    if (maximumDate && initialDate > maximumDate) initialDate = maximumDate;
    const date = await openPicker({
      title,
      pickerProps: {
        mode: 'date',
        timeZoneName: TIME_ZONE,
        value: parseDateTime(initialDate),
        minimumDate: minimumDate ? parseDateTime(minimumDate) : undefined,
        maximumDate: maximumDate ? parseDateTime(maximumDate) : undefined,
      },
    });
    return date?.toISOString().slice(0, 10) ?? null;
  },

  async pickTime({ title, value }) {
    const date = await openPicker({
      title,
      pickerProps: {
        mode: 'time',
        timeZoneName: TIME_ZONE,
        value: parseDateTime('2000-01-01', value ?? DEFAULT_TIME),
      },
    });
    return date?.toISOString().slice(11, 16) ?? null;
  },

  Host: IosPickerHost,
};
