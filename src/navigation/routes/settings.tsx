import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { UnsentChangesScreen } from '@/features/settings/screens/UnsentChangesScreen';

import { Stack } from '../stack';

export type SettingsParams = {
  Profile: undefined;
  Climber: { userId: string };
  Settings: undefined;
  UnsentChanges: undefined;
};

export const settingsPaths = { Settings: 'settings', UnsentChanges: 'settings/unsent' };

export const settingsRoutes = (
  <>
    <Stack.Screen name="Profile" component={SettingsScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
  </>
);
