import { memoizeByIdentity } from '@/lib/memoize';

import { applyEventEffects } from './incidents';
import type { GearItem, NewGearItem } from './types';

// An unsent item keeps its identity, and with it its memoized sort key, search text and row.
export const toGearItem = memoizeByIdentity((item: NewGearItem): GearItem =>
  applyEventEffects({ ...item, completedOutingCount: 0 }),
);
