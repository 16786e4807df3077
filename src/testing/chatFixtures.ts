import type { Schemas } from '@/api/types';

import { TEST_CLIMBER, TEST_PARTNER } from './outingFixtures';

export const TEST_THREAD_ID = '00000000-0000-4000-8000-0000000000c1';

/** Returns a message from the partner, with the id `message-<sequence>`. */
export function createMessage(
  sequence: number,
  overrides: Partial<Schemas['Message']> = {},
): Schemas['Message'] {
  return {
    id: `message-${String(sequence)}`,
    threadId: TEST_THREAD_ID,
    sequence,
    author: TEST_PARTNER,
    body: `Message ${String(sequence)}`,
    sentAt: '2026-07-01T12:00:00Z',
    ...overrides,
  };
}

/** Returns the direct thread of the climber and the partner, with one unread message. */
export function createThread(overrides: Partial<Schemas['Thread']> = {}): Schemas['Thread'] {
  return {
    id: TEST_THREAD_ID,
    kind: 'direct',
    members: [TEST_CLIMBER, TEST_PARTNER].map((user) => ({ user, readSequence: 0 })),
    lastSequence: 1,
    lastMessage: createMessage(1),
    unreadCount: 1,
    canSend: true,
    ...overrides,
  };
}
