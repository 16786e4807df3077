import { useQuery } from '@tanstack/react-query';

import { showErrorToast } from '@/components/query';
import type { CalendarDate } from '@/lib/calendarDate';
import {
  isWriteOf,
  usePendingWrites,
  useWriteQueue,
  withPendingData,
  type QueryView,
} from '@/sync';

import { blockedDatesQuery } from './api';
import { applyDayChange, guideWrites, setDayBlockedWrite } from './writes';

interface BlockedDates {
  query: QueryView<CalendarDate[]>;
  hasUnsentChanges: boolean;
  setDayBlocked: (date: CalendarDate, isBlocked: boolean) => void;
}

/** Returns the days that the guide has blocked, with unsent changes applied. */
export function useBlockedDates(): BlockedDates {
  const query = useQuery(blockedDatesQuery);
  const writeQueue = useWriteQueue();
  const changes = usePendingWrites(guideWrites).flatMap((write) =>
    isWriteOf(write, setDayBlockedWrite) ? [write.payload] : [],
  );
  return {
    query: withPendingData(query, query.data && changes.reduce(applyDayChange, query.data)),
    hasUnsentChanges: changes.length > 0,
    setDayBlocked: (date, isBlocked) => {
      writeQueue.submit(setDayBlockedWrite, { date, isBlocked }).catch(showErrorToast);
    },
  };
}
