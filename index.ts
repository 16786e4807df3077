import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPhoneServices } from '@/adapters';
import { parseApiUrl } from '@/adapters/apiUrl';
import { App } from '@/App';

const services = createPhoneServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { services }));
