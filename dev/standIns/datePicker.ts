import type { DatePicker } from '@/services';

import { showDialog } from './dialog';

type InputAttributes = Partial<Pick<HTMLInputElement, 'type' | 'value' | 'min' | 'max'>>;

async function promptValue(title: string, attributes: InputAttributes): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), attributes);
  input.required = true;
  input.ariaLabel = title;
  input.style.cssText = 'height: 44px; padding: 0 12px; font: inherit';
  return (await showDialog(title, input)) ? input.value : null;
}

/** Asks through the browser's own date and time inputs. */
export const datePicker: DatePicker = {
  pickDate: ({ title, value, minimumDate = '', maximumDate = '' }) =>
    promptValue(title, { type: 'date', value: value ?? '', min: minimumDate, max: maximumDate }),
  pickTime: ({ title, value }) => promptValue(title, { type: 'time', value: value ?? '' }),
  Host: () => null,
};
