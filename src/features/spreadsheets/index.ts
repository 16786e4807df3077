export { useExportChecklist, useExportInventory } from './useExport';
export { ChecklistPreview } from './components/ChecklistPreview';
export { PasteFlow } from './components/PasteFlow';
export type { PastedEntry } from './useChecklistImport';
