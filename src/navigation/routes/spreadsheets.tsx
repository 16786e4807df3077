import { GearImportScreen } from '@/features/spreadsheets/screens/GearImportScreen';

import { Stack } from '../stack';

export const spreadsheetPaths = { GearImport: 'gear/import' };

export const spreadsheetRoutes = <Stack.Screen name="GearImport" component={GearImportScreen} />;
