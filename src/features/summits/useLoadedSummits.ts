import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getRowId, upsertRows, usePendingWrites } from '@/sync';

import { loadedSummitsQuery, personalSummitsQuery } from './api';
import { takeLoadedCopies } from './loadedSummits';
import { applyPendingWrites } from './pendingSummits';
import type { Summit } from './types';
import { summitWrites } from './writes';

interface CachedSummits {
  /** The newest copy of the catalog's and the user's summits, archived or not, with unsent writes applied. */
  summits: Summit[];
  /** Those of `summits` that the user owns and has not removed, by name. */
  personalSummits: Summit[];
  /** The summits that have unsent writes. */
  pendingIds: ReadonlySet<string>;
}

/** Combines the loaded and the personal summits. It sends no request. */
export function useCachedSummits(): CachedSummits {
  const { data: loaded } = useQuery(loadedSummitsQuery);
  const { data: personal } = useQuery({ ...personalSummitsQuery, enabled: false });
  const writes = usePendingWrites(summitWrites);
  return useMemo(() => {
    const view = applyPendingWrites(takeLoadedCopies(personal ?? [], loaded ?? []), writes);
    // `loaded` also holds other users' personal summits, once opened from an outing, post or booking.
    const catalogSummits = (loaded ?? []).filter(({ isPersonal }) => !isPersonal);
    return {
      summits: upsertRows(catalogSummits, view.rows, getRowId),
      personalSummits: view.rows
        .filter(({ isPersonal, isArchived }) => isPersonal && !isArchived)
        .sort((first, second) => first.name.localeCompare(second.name)),
      pendingIds: view.pendingKeys,
    };
  }, [loaded, personal, writes]);
}

/** Returns the unarchived summits on this phone, the user's own included. It sends no request. */
export function useLoadedSummits(): Summit[] {
  const { summits } = useCachedSummits();
  return useMemo(() => summits.filter(({ isArchived }) => !isArchived), [summits]);
}

/** Keeps the user's personal summits on the phone. */
export function usePersonalSummitSync(): void {
  useQuery({ ...personalSummitsQuery, notifyOnChangeProps: [] });
}
