import type { Schemas } from '@/api/types';

export const TEST_PLACE: Schemas['Place'] = {
  name: 'Zermatt',
  region: 'Valais',
  country: 'Switzerland',
  lat: 46.02,
  lng: 7.749,
  timeZone: 'Europe/Zurich',
};
