import { randomUUID } from 'node:crypto';

import type { GearItem, GearTypeId, NewGearItem } from '@/features/gear';

export function createNewGearItem(overrides: Partial<NewGearItem> = {}): NewGearItem {
  return {
    id: randomUUID(),
    name: 'Harness',
    category: 'protection',
    weightG: 600,
    quantity: 1,
    condition: 'good',
    expiresOn: null,
    gearType: null,
    isConsumable: false,
    isWeightEstimated: false,
    notes: '',
    ...overrides,
  };
}

export function createGearItem(overrides: Partial<GearItem> = {}): GearItem {
  return { ...createNewGearItem(), completedOutingCount: 0, ...overrides };
}

export function createTypedItem(gearType: GearTypeId, overrides: Partial<GearItem> = {}): GearItem {
  return createGearItem({ gearType, ...overrides });
}
