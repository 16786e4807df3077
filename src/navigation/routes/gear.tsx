import { GearInspectionScreen } from '@/features/gear/screens/GearInspectionScreen';
import { GearItemScreen } from '@/features/gear/screens/GearItemScreen';
import { GearRevisionScreen } from '@/features/gear/screens/GearRevisionScreen';
import { StarterListScreen } from '@/features/gear/screens/StarterListScreen';
import { KitEditorScreen } from '@/features/kits/screens/KitEditorScreen';

import { Stack } from '../stack';

export const gearPaths = { GearItem: 'gear/:itemId', GearInspection: 'gear-inspection' };

export const gearRoutes = (
  <>
    <Stack.Screen
      name="GearItem"
      getComponent={() => GearItemScreen}
      getId={({ params }) => params.itemId}
    />
    <Stack.Screen name="GearInspection" getComponent={() => GearInspectionScreen} />
    <Stack.Screen name="GearRevision" getComponent={() => GearRevisionScreen} />
    <Stack.Screen name="StarterList" getComponent={() => StarterListScreen} />
    <Stack.Screen name="KitEditor" getComponent={() => KitEditorScreen} />
  </>
);
