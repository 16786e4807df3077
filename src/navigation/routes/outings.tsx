import { InvitationScreen } from '@/features/outings/screens/InvitationScreen';
import { OutingEditorScreen } from '@/features/outings/screens/OutingEditorScreen';
import { OutingScreen } from '@/features/outings/screens/OutingScreen';

import { Stack } from '../stack';

export const outingPaths = {
  Outing: 'outings/:outingId',
  OutingEditor: 'outing-editor',
  Invitation: 'invitation/:code?',
};

export const outingRoutes = (
  <>
    <Stack.Screen name="Outing" getComponent={() => OutingScreen} />
    <Stack.Screen name="OutingEditor" getComponent={() => OutingEditorScreen} />
    <Stack.Screen name="Invitation" getComponent={() => InvitationScreen} />
  </>
);
