import type { ComponentType } from 'react';

/** All dates are calendar dates in the format YYYY-MM-DD. */
export interface PickDateOptions {
  title: string;
  value: string | null;
  minimumDate?: string;
  maximumDate?: string;
}

export interface PickTimeOptions {
  title: string;
  /** A wall-clock time in the format HH:mm. */
  value: string | null;
}

/** The platform's date and time pickers. Both resolve to null when the user cancels. */
export interface DatePicker {
  pickDate(options: PickDateOptions): Promise<string | null>;
  pickTime(options: PickTimeOptions): Promise<string | null>;
  /** Presents the pickers. App mounts it once, inside the theme and UI providers. */
  Host: ComponentType;
}
