import { ChecklistScreen } from '@/features/checklist/screens/ChecklistScreen';

import { Stack } from '../stack';

export const checklistPaths = { Checklist: 'outings/:outingId/checklist' };

export const checklistRoutes = (
  <Stack.Screen name="Checklist" getComponent={() => ChecklistScreen} />
);
