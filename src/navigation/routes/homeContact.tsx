import { HomeContactEditorScreen } from '@/features/homeContact/screens/HomeContactEditorScreen';
import { HomeContactScreen } from '@/features/homeContact/screens/HomeContactScreen';

import { Stack } from '../stack';

export const homeContactPaths = { HomeContact: 'outings/:outingId/home-contact' };

export const homeContactRoutes = (
  <>
    <Stack.Screen name="HomeContact" getComponent={() => HomeContactScreen} />
    <Stack.Screen name="HomeContactEditor" getComponent={() => HomeContactEditorScreen} />
  </>
);
