import { SignInScreen } from '@/features/account/screens/SignInScreen';
import { SignUpScreen } from '@/features/account/screens/SignUpScreen';
import { NewPasswordScreen } from '@/features/account/screens/NewPasswordScreen';
import { PasswordResetScreen } from '@/features/account/screens/PasswordResetScreen';

import { Stack } from '../stack';

export const signedOutPaths = { SignIn: 'sign-in', SignUp: 'sign-up' };

export const signedOutRoutes = (
  <>
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <Stack.Screen name="SignUp" getComponent={() => SignUpScreen} />
    <Stack.Screen name="PasswordReset" getComponent={() => PasswordResetScreen} />
    <Stack.Screen name="NewPassword" getComponent={() => NewPasswordScreen} />
  </>
);
