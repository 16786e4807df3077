import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080';

// Imported on demand, because each set of services fails to load on the other platform.
const AppWithServices = lazy(async () => {
  const { createServices } = await (Platform.OS === 'web'
    ? import('./browserServices')
    : import('./devClientServices'));
  const services = createServices(apiUrl);
  return { default: (): ReactElement => <App services={services} /> };
});

registerRootComponent(() => (
  <Suspense>
    <AppWithServices />
  </Suspense>
));
