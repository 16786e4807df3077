import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getToday, type CalendarDate } from './calendarDate';

const REFRESH_INTERVAL_MS = 60_000;

function useClockValue<Value>(readValue: () => Value): Value {
  const [value, setValue] = useState(readValue);
  useEffect(() => {
    const refreshValue = (): void => {
      setValue(readValue());
    };
    const timer = setInterval(refreshValue, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshValue();
    });
    return (): void => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [readValue]);
  return value;
}

function getNow(): Date {
  return new Date();
}

/** Returns the current time, refreshed every minute and when the app enters the foreground. */
export function useNow(): Date {
  return useClockValue(getNow);
}

/** Returns the device's calendar date, and renders again only when that changes. */
export function useToday(): CalendarDate {
  return useClockValue(getToday);
}
