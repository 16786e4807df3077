import { InputError, StorageError } from '@/api/errors';
import type { CompressedPhoto, Photo, Services } from '@/services';

function createUnreadableError({ name }: Photo, index: number | undefined): InputError {
  const subject = index === undefined ? 'This photo' : `Photo ${String(index + 1)}`;
  const advice = index === undefined ? 'Choose another one.' : 'Remove it and try again.';
  return new InputError(`${subject}${name ? ` (${name})` : ''} can’t be read. ${advice}`);
}

/**
 * Compresses `photo` to at most 2 MB and keeps it in the user's permanent storage. The InputError
 * for an unreadable photo names its `index` among the attached ones.
 */
export async function storePhoto(
  { photos, files }: Pick<Services, 'photos' | 'files'>,
  userId: string,
  photo: Photo,
  index?: number,
): Promise<CompressedPhoto> {
  const compressedPhoto = await photos.compressPhoto(photo).catch(() => {
    throw createUnreadableError(photo, index);
  });
  try {
    return { ...compressedPhoto, ...(await files.storeFile(userId, compressedPhoto)) };
  } catch (error) {
    throw new StorageError(error);
  }
}
