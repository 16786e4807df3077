import { AssistantScreen } from '@/features/assistant/screens/AssistantScreen';

import { Stack } from '../stack';

export const assistantPaths = { Assistant: 'assistant' };

export const assistantRoutes = (
  <Stack.Screen name="Assistant" getComponent={() => AssistantScreen} />
);
