import { EmergencyCardScreen } from '@/features/emergency/screens/EmergencyCardScreen';
import { SituationScreen } from '@/features/emergency/screens/SituationScreen';

import { Stack } from '../stack';

export const emergencyPaths = { EmergencyCard: 'emergency' };

export const emergencyRoutes = (
  <>
    <Stack.Screen name="EmergencyCard" getComponent={() => EmergencyCardScreen} />
    <Stack.Screen name="Situation" getComponent={() => SituationScreen} />
  </>
);
