import { ChecklistPasteScreen } from '@/features/checklist/screens/ChecklistPasteScreen';
import { GearImportScreen } from '@/features/spreadsheets/screens/GearImportScreen';
import { GearPasteScreen } from '@/features/spreadsheets/screens/GearPasteScreen';

import { Stack } from '../stack';

export const spreadsheetPaths = {
  GearImport: 'gear/import',
  GearPaste: 'gear/paste',
  ChecklistPaste: 'outings/:outingId/checklist/paste',
};

export const spreadsheetRoutes = (
  <>
    <Stack.Screen name="GearImport" getComponent={() => GearImportScreen} />
    <Stack.Screen name="GearPaste" getComponent={() => GearPasteScreen} />
    <Stack.Screen name="ChecklistPaste" getComponent={() => ChecklistPasteScreen} />
  </>
);
