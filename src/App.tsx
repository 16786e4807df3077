import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { showToast, UiProvider } from '@/components/ui';
import { SessionContext, SessionManager, useSessionState } from '@/features/account';
import { RecoveryScreen } from '@/features/account/screens/RecoveryScreen';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesProvider, useServices, type Services } from '@/services';
import { startConnectivityMonitor } from '@/sync';
import { ThemeProvider, useAppFonts } from '@/theme';

import { writeDefinitions } from './writeDefinitions';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [sessionManager] = useState(
    () =>
      new SessionManager({
        services,
        definitions: writeDefinitions,
        onProblem: (message): void => {
          showToast({ message });
        },
      }),
  );

  useEffect(() => {
    const stopConnectivityMonitor = startConnectivityMonitor(services.apiUrl);
    void sessionManager.restoreSession();
    return () => {
      stopConnectivityMonitor();
      void sessionManager.close();
    };
  }, [services, sessionManager]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <SessionContext value={sessionManager}>
            <ThemeProvider>
              <AppContent />
            </ThemeProvider>
          </SessionContext>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement | null {
  const { datePicker } = useServices();
  const areFontsLoaded = useAppFonts();
  const isSessionLoaded = useSessionState().status !== 'loading';

  useEffect(() => {
    if (areFontsLoaded && isSessionLoaded) void hideAsync();
  }, [areFontsLoaded, isSessionLoaded]);

  if (!areFontsLoaded) return null;
  return (
    <UiProvider>
      <ErrorBoundary FallbackComponent={RecoveryScreen}>
        <RootNavigator />
      </ErrorBoundary>
      <datePicker.Host />
    </UiProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
