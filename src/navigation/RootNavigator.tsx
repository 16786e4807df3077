import { NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { BackgroundSync } from '@/BackgroundSync';
import { DefaultScreenNotice } from '@/components/query';
import { ScreenNoticeContext } from '@/components/ui';
import { useSessionState } from '@/features/account';
import { useServices } from '@/services';
import { UserStoreProvider } from '@/sync';
import { useNavigationTheme } from '@/theme';

import { createLinkings } from './linking';
import { MainTabs } from './MainTabs';
import { signedInRoutes } from './routes';
import { signedOutRoutes } from './routes/account';
import { Stack } from './stack';

const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };
const SCREEN_NOTICE = <DefaultScreenNotice />;
const DOCUMENT_TITLE = { formatter: (): string => 'Firnline' };

export function RootNavigator(): ReactElement | null {
  const services = useServices();
  const [linkings] = useState(() => createLinkings(services));
  const sessionState = useSessionState();
  const theme = useNavigationTheme();

  if (sessionState.status === 'loading') return null;
  if (sessionState.status === 'unreadable') {
    throw new Error('reading the stored user data failed', { cause: sessionState.error });
  }
  if (sessionState.status === 'signedOut') {
    return (
      <NavigationContainer
        theme={theme}
        linking={linkings.signedOut}
        documentTitle={DOCUMENT_TITLE}
      >
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>{signedOutRoutes}</Stack.Navigator>
      </NavigationContainer>
    );
  }
  return (
    <UserStoreProvider store={sessionState.store}>
      <BackgroundSync />
      <ScreenNoticeContext value={SCREEN_NOTICE}>
        <NavigationContainer
          theme={theme}
          linking={linkings.signedIn}
          documentTitle={DOCUMENT_TITLE}
        >
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen name="Tabs" component={MainTabs} />
            {signedInRoutes}
          </Stack.Navigator>
        </NavigationContainer>
      </ScreenNoticeContext>
    </UserStoreProvider>
  );
}
