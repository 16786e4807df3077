import { useCallback, useState, type Dispatch, type SetStateAction } from 'react';

import { playHaptic } from '@/lib/haptics';

interface Selection {
  selectedIds: ReadonlySet<string>;
  setSelectedIds: Dispatch<SetStateAction<ReadonlySet<string>>>;
  toggleId: (id: string) => void;
}

/** The state of a multi-select list. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const toggleId = useCallback((id: string) => {
    playHaptic('selection');
    setSelectedIds((ids) => {
      const nextIds = new Set(ids);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);
  return { selectedIds, setSelectedIds, toggleId };
}
