import { AssistantScreen } from '@/features/assistant/screens/AssistantScreen';
import { EmergencyCardScreen } from '@/features/assistant/screens/EmergencyCardScreen';

import { Stack } from '../stack';

export const assistantPaths = { Assistant: 'assistant', EmergencyCard: 'emergency' };

export const assistantRoutes = (
  <>
    <Stack.Screen name="Assistant" component={AssistantScreen} />
    <Stack.Screen name="EmergencyCard" component={EmergencyCardScreen} />
  </>
);
