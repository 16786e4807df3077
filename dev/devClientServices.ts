import { createPhoneServices } from '@/adapters';
import type { Services } from '@/services';

import { createFakePush } from './standIns/push';

export function createServices(apiUrl: string): Services {
  return { ...createPhoneServices(apiUrl), push: createFakePush() };
}
