export { gearOutingsQuery, inventoryQuery } from './api';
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
export { canBeWorn } from './catalog/typeTraits';
export { GearIcon } from './components/GearIcon';
export { GearWarningBadge } from './components/GearWarningBadge';
export { GEAR_LIMITS } from './limits';
export { createGearEvent } from './events';
export {
  applyEventEffects,
  findLastInspectionDate,
  hasFailedInspection,
  listOpenIncidents,
} from './incidents';
export {
  applyItemUpdate,
  getStoredValues,
  type GearItemRevert,
  type GearItemUpdate,
} from './itemUpdates';
export { GEAR_EVENT_LABELS } from './labels';
export { hasNotedIncident } from './notedIncident';
export { getRetirement } from './retirement';
export { splitEntryQuantities, type ItemSplit } from './split';
export { isLoadBearing, isTypeUnanswered, NO_GEAR_TYPE } from './typeQuestion';
export type {
  GearCategory,
  GearEvent,
  GearItem,
  GearItemFields,
  GearOuting,
  NewGearItem,
} from './types';
export { useInventory } from './useInventory';
export {
  describeUnknownAge,
  getGearWarning,
  isAgeUnknown,
  type GearWarning,
  type WarningDates,
  type WarningFields,
} from './warnings';
export {
  addGearEventWrite,
  createGearItemsWrite,
  createGearItemWrite,
  deleteGearEventWrite,
  deleteGearItemsWrite,
  deleteGearItemWrite,
  gearWrites,
  revertGearItemsWrite,
  updateGearItemsWrite,
  updateGearItemWrite,
} from './writes';
export { GearPickerSheet } from './components/GearPickerSheet';
export { GearItemSheet } from './form/GearItemSheet';
export {
  getListRowKey,
  getListRowKind,
  groupByCategory,
  hasEstimate,
  sortByName,
  sumWeight,
} from './inventoryList';
export { selectInspectedItems } from './inspection/inspectionOrder';
export { formatItemSuffix, formatItemWeight, getItemRowLabel } from './itemText';
export { BLANK_ITEM_FIELDS } from './form/gearItemSchema';
export { NameField } from './form/NameField';
export { useGearItemForm } from './form/useGearItemForm';
export { BriefItemFields } from './form/BriefItemFields';
export { GearTypeSheet } from './form/GearTypeSheet';
