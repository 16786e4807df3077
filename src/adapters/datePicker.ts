import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';

import type { DatePicker } from '@/services';

import { IosPickerHost, openIosPicker, type PickerRequest } from './IosPickerHost';

const DATE_FORMAT = 'yyyy-MM-dd';
const DEFAULT_TIME = '06:00';

/** Android reads the bounds in the device's zone whatever `timeZoneName` says, so dates are local. */
function parseLocalNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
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
    let initialDate = value ?? format(new Date(), DATE_FORMAT);
    // iOS shows an out-of-range value as the nearest bound, without reporting a change.
    if (minimumDate && initialDate < minimumDate) initialDate = minimumDate;
    if (maximumDate && initialDate > maximumDate) initialDate = maximumDate;
    const date = await openPicker({
      title,
      pickerProps: {
        mode: 'date',
        value: parseLocalNoon(initialDate),
        minimumDate: minimumDate ? parseLocalNoon(minimumDate) : undefined,
        maximumDate: maximumDate ? parseLocalNoon(maximumDate) : undefined,
      },
    });
    return date && format(date, DATE_FORMAT);
  },

  async pickTime({ title, value }) {
    const date = await openPicker({
      title,
      pickerProps: {
        mode: 'time',
        // No time falls into a daylight saving gap in UTC.
        timeZoneName: 'UTC',
        value: new Date(`2000-01-01T${value ?? DEFAULT_TIME}:00Z`),
      },
    });
    return date?.toISOString().slice(11, 16) ?? null;
  },

  Host: IosPickerHost,
};
