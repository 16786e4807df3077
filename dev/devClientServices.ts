import { createPhoneServices } from '@/adapters';
import type { Services } from '@/services';

import { cardEntry } from './standIns/cardEntry';
import { createFakePush } from './standIns/push';

export function createServices(apiUrl: string): Services {
  return { ...createPhoneServices(apiUrl), cardEntry, push: createFakePush() };
}
