import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useId } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isNotFoundError } from '@/api/errors';
import type { QueryView } from '@/sync';

/** Data that a screen shows and could not refresh. */
export interface StaleData {
  screenKey: string | undefined;
  /** Epoch milliseconds, or 0 when it was never loaded. */
  updatedAt: number;
  refetch: () => Promise<unknown>;
}

const useStaleDataStore = create<Record<string, StaleData | undefined>>(() => ({}));

/** The keys of the routes that place a `SyncNotice` themselves. */
const useNoticeRoutesStore = create<Record<string, boolean>>(() => ({}));

function isStale({ data, error, isPaused }: QueryView<unknown>): boolean {
  return data !== undefined && (isPaused || (error !== null && !isNotFoundError(error)));
}

/** Tells the screen's `SyncNotice` while `query` shows data that it could not refresh. */
export function useStaleDataReport(query: QueryView<unknown> | undefined): void {
  const reportId = useId();
  const screenKey = useContext(NavigationRouteContext)?.key;
  const updatedAt = query && isStale(query) ? query.dataUpdatedAt : undefined;
  const refetch = query?.refetch;

  useEffect(() => {
    if (updatedAt === undefined || !refetch) return undefined;
    useStaleDataStore.setState({ [reportId]: { screenKey, updatedAt, refetch } });
    return (): void => {
      useStaleDataStore.setState(({ [reportId]: removed, ...reports }) => reports, true);
    };
  }, [reportId, screenKey, updatedAt, refetch]);
}

/** Returns the reports of the screen that the caller is on. */
export function useStaleData(): StaleData[] {
  const screenKey = useContext(NavigationRouteContext)?.key;
  return useStaleDataStore(
    useShallow((reports) =>
      Object.values(reports).flatMap((report) =>
        report && report.screenKey === screenKey ? report : [],
      ),
    ),
  );
}

export function useNoticeRegistration(): void {
  const screenKey = useContext(NavigationRouteContext)?.key ?? '';
  useEffect(() => {
    useNoticeRoutesStore.setState({ [screenKey]: true });
    return (): void => {
      useNoticeRoutesStore.setState(({ [screenKey]: removed, ...routes }) => routes, true);
    };
  }, [screenKey]);
}

export function useHasRegisteredNotice(): boolean {
  const screenKey = useContext(NavigationRouteContext)?.key ?? '';
  return useNoticeRoutesStore((routes) => screenKey in routes);
}
