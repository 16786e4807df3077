import { GearRevisionScreen } from '@/features/gear/screens/GearRevisionScreen';
import { StarterListScreen } from '@/features/gear/screens/StarterListScreen';
import { KitEditorScreen } from '@/features/kits/screens/KitEditorScreen';

import { Stack } from '../stack';

export const gearPaths = {};

export const gearRoutes = (
  <>
    <Stack.Screen name="GearRevision" component={GearRevisionScreen} />
    <Stack.Screen name="StarterList" component={StarterListScreen} />
    <Stack.Screen name="KitEditor" component={KitEditorScreen} />
  </>
);
