export { inventoryQuery } from './api';
export type { Inventory } from './applyGearWrites';
export type { GearItem, NewGearItem } from './types';
export { useInventory } from './useInventory';
export { createGearItemsWrite, createGearItemWrite, gearWrites } from './writes';
