import { useCallback, useMemo, useState } from 'react';

import type { ImportRow, ImportSelection } from './importPlan';

/** The rows of a preview, with their ticks. */
export interface RowChoices {
  rows: ImportRow[];
  selection: ImportSelection;
  toggleRow: (key: string) => void;
  toggleRemoval: (key: string) => void;
}

export function useImportSelection(): Omit<RowChoices, 'rows'> {
  const [excludedKeys, toggleRow] = useToggledKeys();
  const [acceptedRemovalKeys, toggleRemoval] = useToggledKeys();
  const selection = useMemo(
    () => ({ excludedKeys, acceptedRemovalKeys }),
    [excludedKeys, acceptedRemovalKeys],
  );
  return { selection, toggleRow, toggleRemoval };
}

/** Returns a set that starts empty, and a function that adds or removes one key. */
function useToggledKeys(): [ReadonlySet<string>, (key: string) => void] {
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  const toggleKey = useCallback((key: string) => {
    setKeys((previousKeys) => {
      const nextKeys = new Set(previousKeys);
      if (!nextKeys.delete(key)) nextKeys.add(key);
      return nextKeys;
    });
  }, []);
  return [keys, toggleKey];
}
