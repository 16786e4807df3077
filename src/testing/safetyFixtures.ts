import type { Schemas } from '@/api/types';

import { buildOuting, TEST_SUMMIT } from './outingFixtures';

/** Returns the armed plan of `buildOuting()`, whose alarm is at 21:00 in Zurich. */
export function buildSafetyPlan(
  overrides: Partial<Schemas['SafetyPlan']> = {},
): Schemas['SafetyPlan'] {
  return {
    outingId: buildOuting().id,
    summitName: TEST_SUMMIT.name,
    timeZone: TEST_SUMMIT.timeZone,
    contact: {
      contactName: 'Sam',
      contactEmail: 'sam@example.com',
      contactPhone: '+41 (0)79 555 01 23',
      climberPhone: '',
      car: '',
    },
    note: '',
    alarmAt: '2100-07-17T19:00:00Z',
    status: 'armed',
    isMailPending: false,
    isPageOutdated: false,
    pageUrl: 'https://firnline.example/trip-plan/TOKEN',
    ...overrides,
  };
}
