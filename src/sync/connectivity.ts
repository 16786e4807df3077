import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Feeds the phone's network and foreground state to TanStack Query and the write queue. */
export function startConnectivityMonitor(apiUrl: string): () => void {
  // NetInfo probes a third-party host by default.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener((state) => {
    onlineManager.setOnline(state.isConnected !== false && state.isInternetReachable !== false);
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

export function getIsOnline(): boolean {
  return onlineManager.isOnline();
}

/** Calls `listener` on reconnect and on return to the foreground. */
export function subscribeToResume(listener: () => void): () => void {
  const callWhenTrue = (isActive: boolean): void => {
    if (isActive) listener();
  };
  const unsubscribeFromOnline = onlineManager.subscribe(callWhenTrue);
  const unsubscribeFromFocus = focusManager.subscribe(callWhenTrue);
  return () => {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
  };
}

function subscribeToOnline(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, getIsOnline);
}
