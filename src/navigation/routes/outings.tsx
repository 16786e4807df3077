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
    <Stack.Screen name="Outing" component={OutingScreen} />
    <Stack.Screen name="OutingEditor" component={OutingEditorScreen} />
    <Stack.Screen name="Invitation" component={InvitationScreen} />
  </>
);
