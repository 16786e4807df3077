import type { Schemas } from '@/api/types';
import { formatWeekdayDate, type CalendarDate } from '@/lib/calendarDate';
import { defineWrite, updateCachedData } from '@/sync';

import { blockedDatesQuery } from './api';

export function applyDayChange(
  dates: readonly CalendarDate[],
  { date, isBlocked }: Schemas['BlockedDayChange'],
): CalendarDate[] {
  const otherDates = dates.filter((otherDate) => otherDate !== date);
  return isBlocked ? [...otherDates, date].sort() : otherDates;
}

export const setDayBlockedWrite = defineWrite({
  type: 'guide.setDayBlocked',
  describe: ({ date, isBlocked }: Schemas['BlockedDayChange']) =>
    `${isBlocked ? 'Block' : 'Free'} ${formatWeekdayDate(date)} for bookings`,
  sets: ({ date }) => [`blockedDay/${date}`],
  send: (client, body) => client.patch('/me/blocked-days', { body }),
  acknowledge: (queryClient, change) => {
    updateCachedData(
      queryClient,
      blockedDatesQuery,
      (dates) => dates && applyDayChange(dates, change),
    );
  },
});

export const guideWrites = [setDayBlockedWrite];
