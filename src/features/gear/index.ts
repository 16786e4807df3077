export { inventoryQuery } from './api';
export type { Inventory } from './applyGearWrites';
export { createItemFromType } from './catalog/createItemFromType';
export {
  findGearType,
  GEAR_CATEGORIES,
  getGearType,
  type GearType,
  type GearTypeId,
} from './catalog/gearTypes';
export { proposeGearType } from './catalog/proposeGearType';
export { GearIcon } from './components/GearIcon';
export { GearWarningBadge } from './components/GearWarningBadge';
export { GEAR_LIMITS } from './limits';
export type { GearCategory, GearItem, NewGearItem } from './types';
export { useInventory } from './useInventory';
export { getGearWarning, isAgeUnknown, type GearWarning } from './warnings';
export { createGearItemsWrite, createGearItemWrite, gearWrites } from './writes';
export { GearPickerSheet } from './components/GearPickerSheet';
export { GearItemSheet } from './form/GearItemSheet';
export {
  getListRowKey,
  getListRowKind,
  groupByCategory,
  sortByName,
  sumWeight,
} from './inventoryList';
export { formatItemWeight, formatQuantitySuffix, getItemRowLabel } from './itemText';
