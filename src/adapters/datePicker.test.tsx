import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ThemeProvider } from '@/theme';

import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens a picker, then selects `date`. With 'initial' it confirms at once, with null it cancels. */
async function answerPicker(open: () => Promise<string | null>, date: Date | 'initial' | null) {
  render(<datePicker.Host />, { wrapper: ThemeProvider });
  let result = Promise.resolve<string | null>(null);
  act(() => {
    result = open();
  });

  if (Platform.OS === 'android') {
    const props = (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
    if (date === null) props.onDismiss();
    else props.onValueChange({}, date === 'initial' ? props.value : date);
  } else {
    if (date instanceof Date) fireEvent(screen.getByTestId('ios-picker'), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: date === null ? 'Cancel' : 'Done' }));
  }
  return result;
}

test('returns the selected calendar date', async () => {
  const open = () => datePicker.pickDate({ title: 'Date', value: '2030-07-01' });

  expect(await answerPicker(open, new Date(2030, 6, 17, 12))).toBe('2030-07-17');
});

test('returns the selected wall-clock time', async () => {
  const open = () => datePicker.pickTime({ title: 'Time', value: null });

  expect(await answerPicker(open, new Date('2000-01-01T02:30Z'))).toBe('02:30');
});

test('starts at the minimum date when the value is earlier', async () => {
  const open = () =>
    datePicker.pickDate({ title: 'Date', value: '2030-07-01', minimumDate: '2030-07-10' });

  expect(await answerPicker(open, 'initial')).toBe('2030-07-10');
});

test('passes the bounds as days in the device’s time zone', async () => {
  const bounds = { minimumDate: '2030-07-10', maximumDate: '2030-07-20' };
  render(<datePicker.Host />, { wrapper: ThemeProvider });

  act(() => void datePicker.pickDate({ title: 'Date', value: '2030-07-15', ...bounds }));

  const props =
    Platform.OS === 'android'
      ? (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0]
      : screen.getByTestId('ios-picker').props;
  expect([props.timeZoneName, props.minimumDate, props.maximumDate]).toEqual([
    undefined,
    new Date(2030, 6, 10, 12),
    new Date(2030, 6, 20, 12),
  ]);
});

test('returns null on cancel', async () => {
  const open = () => datePicker.pickDate({ title: 'Date', value: '2030-07-01' });

  expect(await answerPicker(open, null)).toBeNull();
});
