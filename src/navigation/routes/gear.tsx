import { GearRevisionScreen } from '@/features/gear/screens/GearRevisionScreen';

import { Stack } from '../stack';

export type GearParams = {
  StarterList: undefined;
  GearRevision: { writeId: string };
  KitEditor: { kitId?: string; writeId?: string } | undefined;
};

export const gearPaths = {};

export const gearRoutes = (
  <>
    <Stack.Screen name="GearRevision" component={GearRevisionScreen} />
  </>
);
