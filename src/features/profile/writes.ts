import { currentUserQuery } from '@/features/account';
import { uploadFile } from '@/features/media';
import type { LocalFile } from '@/services';
import { defineWrite, updateCachedData } from '@/sync';

/** A null `file` removes the photo. */
export const setProfilePhotoWrite = defineWrite({
  type: 'me.setPhoto',
  lane: 'media',
  describe: ({ file }: { file: LocalFile | null }) =>
    file ? 'Change your photo' : 'Remove your photo',
  sets: () => ['me/photo'],
  send: async (client, { file }, { files }) => {
    const upload = file && (await uploadFile(client, files, { file, purpose: 'profile' }));
    return client.put('/me/photo', { body: { mediaId: upload?.id ?? null } });
  },
  acknowledge: (queryClient, _payload, { photoUrl }) => {
    updateCachedData(queryClient, currentUserQuery, (user) => user && { ...user, photoUrl });
  },
  dispose: ({ file }, files) => (file ? files.deleteStoredFile(file.uri) : undefined),
});

export const profileWrites = [setProfilePhotoWrite];
