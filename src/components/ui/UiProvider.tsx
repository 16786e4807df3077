import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useTheme } from '@/theme';

import { ConfirmHost } from './ConfirmHost';
import { ToastHost } from './ToastHost';

/**
 * Mounts the keyboard and sheet providers, the status bar, and the dialog and toast hosts.
 * Belongs inside `SafeAreaProvider` and `ThemeProvider`, around the navigator.
 */
export function UiProvider({ children }: PropsWithChildren): ReactElement {
  const { isDark } = useTheme();
  return (
    <KeyboardProvider>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <TrueSheetProvider>{children}</TrueSheetProvider>
      <ToastHost />
      <ConfirmHost />
    </KeyboardProvider>
  );
}
