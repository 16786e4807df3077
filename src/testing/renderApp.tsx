import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Schemas } from '@/api/types';
import { App } from '@/App';
import { SESSION_KEY } from '@/features/account/SessionManager';
import { createDeepLink } from '@/lib/deepLinks';
import type { Services } from '@/services';

import { installFakeApi, type FakeApi, type FakeRoutes } from './fakeApi';
import { createFakeServices, type ServiceOverrides } from './fakeServices';

export const TEST_USER: Schemas['User'] = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'anna@example.com',
  displayName: 'Anna Keller',
  level: 'intermediate',
  role: 'climber',
  photoUrl: null,
  homeLat: null,
  homeLng: null,
  homeName: null,
  createdAt: '2026-01-01T00:00:00Z',
};

interface RenderAppOptions {
  /** The deep link path to open, such as `gear`. */
  path?: string;
  routes?: FakeRoutes;
  services?: ServiceOverrides;
  /** `null` starts signed out. */
  user?: Schemas['User'] | null;
  /** The keys and values in AsyncStorage at the start. */
  storedValues?: Record<string, string>;
}

/** Cold-starts the whole app against fake services and a fake API. */
export async function renderApp({
  path = 'feed',
  routes,
  services: serviceOverrides,
  user = TEST_USER,
  storedValues = {},
}: RenderAppOptions = {}): Promise<{ fakeApi: FakeApi; services: Services }> {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(storedValues));
  const fakeApi = installFakeApi({ ...(user && { 'GET /me': user }), ...routes });
  const services = createFakeServices(serviceOverrides);
  if (user)
    await services.secureStorage.setItem(SESSION_KEY, JSON.stringify({ token: 'token', user }));
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(createDeepLink(path));
  render(<App services={services} />);
  await screen.findAllByRole('button');
  return { fakeApi, services };
}
