import { StorageError } from '@/api/errors';
import type { CompressedPhoto, Photo, Services } from '@/services';

/** Compresses `photo` to at most 2 MB and keeps it in the user's permanent storage. */
export async function storePhoto(
  { photos, files }: Pick<Services, 'photos' | 'files'>,
  userId: string,
  photo: Photo,
): Promise<CompressedPhoto> {
  const compressedPhoto = await photos.compressPhoto(photo);
  try {
    return { ...compressedPhoto, ...(await files.storeFile(userId, compressedPhoto)) };
  } catch (error) {
    throw new StorageError(error);
  }
}
