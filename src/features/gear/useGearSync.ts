import { useQuery } from '@tanstack/react-query';

import { gearOutingsQuery } from './api';
import { useInventory } from './useInventory';

/** Loads the inventory and its outings, so that every item's screen opens offline. */
export function useGearSync(): void {
  useInventory();
  useQuery(gearOutingsQuery);
}
