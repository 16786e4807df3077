import { z } from 'zod/v3';

import { storePhoto } from '@/features/media';
import { createTextSchema } from '@/lib/forms';
import type { Photo, Services } from '@/services';

import { FEED_LIMITS, type DraftPhoto, type PostDraft } from './types';

export const composerSchema = z.object({
  photos: z.array(z.custom<Photo>()).min(1, 'Add at least one photo.'),
  caption: createTextSchema(FEED_LIMITS.captionLength),
  summit: z
    .custom<PostDraft['summit'] | null>()
    .refine((summit) => summit !== null, 'Choose the summit you climbed.'),
  outing: z.custom<PostDraft['outing']>(),
});

export type ComposerValues = z.input<typeof composerSchema>;

/** Deletes the stored files of `photos`, except those in `keptPhotos`. */
export async function deleteDraftPhotos(
  { files }: Services,
  photos: readonly DraftPhoto[],
  keptPhotos: readonly DraftPhoto[],
): Promise<void> {
  const keptUris = new Set(keptPhotos.map(({ file }) => file.uri));
  const removedPhotos = photos.filter(({ file }) => !keptUris.has(file.uri));
  await Promise.allSettled(removedPhotos.map(({ file }) => files.deleteStoredFile(file.uri)));
}

/**
 * Compresses and stores the picked photos one at a time, which bounds memory. Those in
 * `storedPhotos` keep their file and upload. A failure leaves no new file behind.
 */
export async function storeDraftPhotos(
  services: Services,
  userId: string,
  photos: readonly Photo[],
  storedPhotos: readonly DraftPhoto[],
): Promise<DraftPhoto[]> {
  const draftPhotos: DraftPhoto[] = [];
  try {
    for (const [index, photo] of photos.entries()) {
      const storedPhoto = storedPhotos.find(({ file }) => file.uri === photo.uri);
      draftPhotos.push(storedPhoto ?? { file: await storePhoto(services, userId, photo, index) });
    }
  } catch (error) {
    await deleteDraftPhotos(services, draftPhotos, storedPhotos);
    throw error;
  }
  return draftPhotos;
}
