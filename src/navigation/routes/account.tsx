import { SignInScreen } from '@/features/account/screens/SignInScreen';
import { SignUpScreen } from '@/features/account/screens/SignUpScreen';

import { Stack } from '../stack';

export type AccountParams = {
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email?: string } | undefined;
};

export const signedOutPaths = { SignIn: 'sign-in', SignUp: 'sign-up' };

export const signedOutRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
  </>
);
