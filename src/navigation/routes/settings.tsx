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
    <Stack.Screen name="Profile" component={OwnProfileScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Climber" component={ClimberScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
