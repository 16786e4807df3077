import { ChangeEmailScreen } from '@/features/account/screens/ChangeEmailScreen';
import { ChangePasswordScreen } from '@/features/account/screens/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/features/account/screens/DeleteAccountScreen';
import { VerifyEmailScreen } from '@/features/account/screens/VerifyEmailScreen';
import { ClimberScreen } from '@/features/profile/screens/ClimberScreen';
import { EditProfileScreen } from '@/features/profile/screens/EditProfileScreen';
import { OwnProfileScreen } from '@/features/profile/screens/OwnProfileScreen';
import { AboutScreen } from '@/features/settings/screens/AboutScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { UnsentChangesScreen } from '@/features/settings/screens/UnsentChangesScreen';

import { Stack } from '../stack';

export const settingsPaths = {
  Profile: 'profile',
  EditProfile: 'profile/edit',
  Climber: 'climbers/:userId',
  Settings: 'settings',
  ChangeEmail: 'settings/email',
  VerifyEmail: 'settings/email/verify',
  ChangePassword: 'settings/password',
  UnsentChanges: 'settings/unsent',
  About: 'settings/about',
  DeleteAccount: 'settings/delete',
};

export const settingsRoutes = (
  <>
    <Stack.Screen name="Profile" getComponent={() => OwnProfileScreen} />
    <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
    <Stack.Screen name="Climber" getComponent={() => ClimberScreen} />
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="ChangeEmail" getComponent={() => ChangeEmailScreen} />
    <Stack.Screen name="VerifyEmail" getComponent={() => VerifyEmailScreen} />
    <Stack.Screen name="ChangePassword" getComponent={() => ChangePasswordScreen} />
    <Stack.Screen name="UnsentChanges" getComponent={() => UnsentChangesScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
    <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
  </>
);
