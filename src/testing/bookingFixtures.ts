import type { Schemas } from '@/api/types';

import { TEST_CLIMBER, TEST_SUMMIT } from './outingFixtures';

export const TEST_GUIDE: Schemas['Guide'] = {
  user: {
    id: '00000000-0000-4000-8000-0000000000c1',
    displayName: 'Marc Perrin',
    level: 'expert',
    photoUrl: null,
  },
  profile: {
    bio: 'Twelve years in the Valais.',
    specialties: ['alpinism', 'ice'],
    languages: ['de', 'fr'],
    dayRateCents: 70_000,
    currency: 'CHF',
    areaName: 'Zermatt',
    lat: 46.02,
    lng: 7.75,
    radiusKm: 80,
  },
};

export function buildApplication(
  overrides: Partial<Schemas['GuideApplication']> = {},
): Schemas['GuideApplication'] {
  return {
    ...TEST_GUIDE,
    certificate: {
      id: 'certificate',
      url: '/media/certificate',
      thumbnailUrl: '/media/certificate',
      contentType: 'application/pdf',
      width: 0,
      height: 0,
    },
    status: 'pending',
    rejectionReason: '',
    submittedAt: '2026-06-01T08:00:00Z',
    ...overrides,
  };
}

/** Returns TEST_CLIMBER's request to TEST_GUIDE for 17 July 2100. */
export function buildBooking(overrides: Partial<Schemas['Booking']> = {}): Schemas['Booking'] {
  return {
    id: '00000000-0000-4000-8000-0000000000d1',
    side: 'client',
    guide: TEST_GUIDE.user,
    client: TEST_CLIMBER,
    summit: TEST_SUMMIT,
    date: '2100-07-17',
    dayCount: 1,
    paymentMode: 'card',
    partySize: 2,
    message: '',
    amountCents: 70_000,
    currency: 'CHF',
    status: 'requested',
    paymentStatus: 'held',
    refundDeadline: '2100-07-14T22:00:00Z',
    authorizedAt: '2100-07-01T08:00:00Z',
    dueAt: '2100-07-04T08:00:00Z',
    ...overrides,
  };
}
