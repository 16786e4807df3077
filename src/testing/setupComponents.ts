import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import 'react-native-gesture-handler/jestSetup';

import { installFakeWebSocket } from './FakeWebSocket';

// A test sends socket events as soon as a screen shows, so their listeners must mount with it.
jest.mock('@/components/ui/Deferred', () => ({
  Deferred: ({ children }: PropsWithChildren): ReactNode => children,
}));

// A first render loads its modules lazily, which outlasts the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// Without this, a query's garbage collection timer keeps Jest's worker alive for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) =>
    (setTimeout(callback, delay) as unknown as NodeJS.Timeout).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) =>
    (setInterval(callback, delay) as unknown as NodeJS.Timeout).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// The whole app runs, with storage, a queue and a socket that update it between a test's steps.
// React therefore schedules renders as it does on a phone, and tests wait with `findBy` queries.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
beforeEach(() => AsyncStorage.clear());
beforeEach(installFakeWebSocket);
