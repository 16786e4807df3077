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

export const FEED_LIMITS = { photoCount: 10, captionLength: 2000, commentLength: 1000 } as const;
