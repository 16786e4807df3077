import { useEffect, useRef, useState } from 'react';

import type { MapBounds } from '@/lib/geo';

const SETTLE_DELAY_MS = 250;

/** Returns the bounds once they stop changing. The frames of a moving map cause no render. */
export function useDebouncedBounds(): [MapBounds | null, (bounds: MapBounds) => void] {
  const [settledBounds, setSettledBounds] = useState<MapBounds | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(
    () => (): void => {
      clearTimeout(timer.current);
    },
    [],
  );

  function reportBounds(bounds: MapBounds): void {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      setSettledBounds(bounds);
    }, SETTLE_DELAY_MS);
  }
  return [settledBounds, reportBounds];
}
