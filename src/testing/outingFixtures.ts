import type { Schemas } from '@/api/types';

export const TEST_SUMMIT: Schemas['Summit'] = {
  id: '00000000-0000-4000-8000-0000000000a1',
  name: 'Weissmies',
  altitudeM: 4013,
  difficulty: 'PD',
  lat: 46.1277,
  lng: 8.012,
  region: 'Pennine Alps, Switzerland',
  description: '',
  timeZone: 'Europe/Zurich',
  routeType: 'mountaineering',
};

/** The user of `renderApp`, as other people see them. */
export const TEST_CLIMBER: Schemas['PublicUser'] = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'Anna Keller',
  level: 'intermediate',
  photoUrl: null,
};

export const TEST_PARTNER: Schemas['PublicUser'] = {
  id: '00000000-0000-4000-8000-000000000002',
  displayName: 'Jonas Berger',
  level: 'advanced',
  photoUrl: null,
};

/** Returns a planned outing on 17 July 2100 at 04:30 in Zurich, which TEST_CLIMBER organizes. */
export function buildOuting(overrides: Partial<Schemas['Outing']> = {}): Schemas['Outing'] {
  return {
    id: '00000000-0000-4000-8000-0000000000b1',
    summitId: TEST_SUMMIT.id,
    summit: TEST_SUMMIT,
    organizer: TEST_CLIMBER,
    startAt: '2100-07-17T02:30:00Z',
    endsOn: null,
    activityType: 'alpinism',
    routeName: '',
    difficulty: null,
    expectedReturnTime: null,
    hasSnow: null,
    hasGlacier: null,
    hasAvalancheTerrain: null,
    overnight: null,
    meetingPoint: 'Almageller hut',
    maxParticipants: 4,
    participantCount: 1,
    participants: [TEST_CLIMBER],
    joinRequests: [],
    participationStatus: 'accepted',
    visibility: 'open',
    status: 'planned',
    notes: '',
    ...overrides,
  };
}
