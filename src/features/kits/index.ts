export { KitList } from './components/KitList';
export { KitPickerSheet } from './components/KitPickerSheet';
export { SaveKitSheet } from './components/SaveKitSheet';
export { getKitPatch } from './kitChanges';
export type { KitSummary } from './kitSummaries';
export { getKitLimitError, kitNameSchema } from './limits';
export { useKits } from './useKits';
export { createKitWrite, deleteKitWrite, updateKitWrite } from './writes';
export { useSplitKitEntries } from './useSplitKitEntries';
