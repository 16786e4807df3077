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
      component={GearItemScreen}
      getId={({ params }) => params.itemId}
    />
    <Stack.Screen name="GearInspection" component={GearInspectionScreen} />
    <Stack.Screen name="GearRevision" component={GearRevisionScreen} />
    <Stack.Screen name="StarterList" component={StarterListScreen} />
    <Stack.Screen name="KitEditor" component={KitEditorScreen} />
  </>
);
