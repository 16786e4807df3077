import { API_LIMITS } from '@/api/limits.gen';
import type { Schemas } from '@/api/types';
import type { CompressedPhoto } from '@/services';

export type Post = Schemas['Post'];
export type Comment = Schemas['Comment'];

export interface DraftPhoto {
  /** A stored file, which the draft owns. */
  file: CompressedPhoto;
  /** Set once the file is uploaded. */
  mediaId?: string;
}

/** A post that waits in the write queue. */
export interface PostDraft {
  id: string;
  summit: Schemas['Summit'];
  outing: { id: string; label: string } | null;
  caption: string;
  photos: DraftPhoto[];
}

export const FEED_LIMITS = {
  photoCount: API_LIMITS.PostCreate.photoIds.maxItems,
  captionLength: API_LIMITS.PostCreate.caption.maxLength,
  commentLength: API_LIMITS.CommentCreate.body.maxLength,
} as const;
