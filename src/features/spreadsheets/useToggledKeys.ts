import { useCallback, useState } from 'react';

/** Returns a set that starts empty, and a function that adds or removes one key. */
export function useToggledKeys(): [ReadonlySet<string>, (key: string) => void] {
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
