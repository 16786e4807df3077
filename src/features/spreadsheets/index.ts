export { useExportChecklist, useExportInventory } from './useExport';
