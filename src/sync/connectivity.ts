import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { createApiClient, subscribeToNetworkErrors } from '@/api/client';

import { ReachabilityProbe } from './ReachabilityProbe';

/** Feeds the phone's network and foreground state to TanStack Query and the write queue. */
export function startConnectivityMonitor(apiUrl: string): () => void {
  // `isInternetReachable` is unused: on Android it is the system's verdict on a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  const connection = { baseUrl: apiUrl, token: null, onUnauthorized: (): void => undefined };
  const probe = new ReachabilityProbe(
    createApiClient(() => connection),
    () => {
      onlineManager.setOnline(probe.isReachable);
    },
  );
  probe.start();

  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) probe.stop();
    else probe.start();
    if (!probe.isReachable) void probe.checkHealth();
    onlineManager.setOnline(isConnected !== false && probe.isReachable);
  });
  const unsubscribeFromErrors = subscribeToNetworkErrors(() => void probe.checkHealth());
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') void NetInfo.refresh();
  });
  return () => {
    probe.stop();
    unsubscribeFromNetwork();
    unsubscribeFromErrors();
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
