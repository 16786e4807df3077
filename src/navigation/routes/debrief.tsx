import { DebriefScreen } from '@/features/debrief/screens/DebriefScreen';
import { OutingResultScreen } from '@/features/debrief/screens/OutingResultScreen';

import { Stack } from '../stack';

export const debriefPaths = {
  Debrief: 'outings/:outingId/debrief',
  OutingResult: 'outings/:outingId/result',
};

export const debriefRoutes = (
  <>
    <Stack.Screen name="Debrief" getComponent={() => DebriefScreen} />
    <Stack.Screen name="OutingResult" getComponent={() => OutingResultScreen} />
  </>
);
