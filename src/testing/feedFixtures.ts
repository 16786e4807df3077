import type { Schemas } from '@/api/types';

import { TEST_PARTNER, TEST_SUMMIT } from './outingFixtures';

/** Returns a post by TEST_PARTNER with two photos, two likes and no comment. */
export function buildPost(overrides: Partial<Schemas['Post']> = {}): Schemas['Post'] {
  return {
    id: 'post-1',
    author: TEST_PARTNER,
    summit: TEST_SUMMIT,
    outingId: null,
    caption: 'Firm snow all the way.',
    photoUrls: ['/media/photo-1', '/media/photo-2'],
    thumbnailUrl: '/media/photo-1?thumbnail=true',
    likeCount: 2,
    commentCount: 0,
    isLiked: false,
    hidden: false,
    createdAt: '2026-07-17T08:00:00Z',
    ...overrides,
  };
}

export function buildComment(overrides: Partial<Schemas['Comment']> = {}): Schemas['Comment'] {
  return {
    id: 'comment-1',
    postId: 'post-1',
    author: TEST_PARTNER,
    body: 'What a morning!',
    createdAt: '2026-07-17T09:00:00Z',
    ...overrides,
  };
}
