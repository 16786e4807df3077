import { create } from 'zustand';

import { getMissingMediaIds, uploadFile } from '@/features/media';
import type { SendContext, WriteDefinition } from '@/sync/writeDefinition';

import type { Post, PostDraft } from './types';

/** The client that the queue binds to the draft's author. */
type ApiClient = Parameters<WriteDefinition['send']>[0];

/** The sent fraction of a draft's photos, or `interrupted` after a failed attempt. */
type UploadState = number | 'interrupted';

/** By draft id. A draft has no entry before its first attempt since the app started. */
export const useUploadStates = create<Record<string, UploadState | undefined>>(() => ({}));

function setUploadState(draftId: string, state: UploadState | undefined): void {
  useUploadStates.setState({ [draftId]: state });
}

async function uploadPhotos(
  client: ApiClient,
  draft: PostDraft,
  { files, saveProgress, signal }: SendContext<PostDraft>,
): Promise<PostDraft> {
  const photos = [...draft.photos];
  for (const [index, { file, mediaId }] of draft.photos.entries()) {
    if (mediaId !== undefined) continue;
    const onProgress = (fraction: number): void => {
      setUploadState(draft.id, (index + fraction) / photos.length);
    };
    onProgress(0);
    const media = await uploadFile(client, files, { file, purpose: 'post', onProgress, signal });
    photos[index] = { file, mediaId: media.id };
    await saveProgress({ ...draft, photos: [...photos] });
  }
  setUploadState(draft.id, 1);
  return { ...draft, photos };
}

/** The post is requested only after its last upload. From then on a lost response can hide it. */
export function mayBePublished({ photos }: PostDraft): boolean {
  return photos.every(({ mediaId }) => mediaId !== undefined);
}

function createPost(client: ApiClient, draft: PostDraft): Promise<Post> {
  return client.post('/posts', {
    body: {
      id: draft.id,
      summitId: draft.summit.id,
      outingId: draft.outing?.id,
      caption: draft.caption,
      photoIds: draft.photos.flatMap(({ mediaId }) => mediaId ?? []),
    },
  });
}

async function publishDraft(
  client: ApiClient,
  draft: PostDraft,
  context: SendContext<PostDraft>,
): Promise<Post> {
  const uploadedDraft = await uploadPhotos(client, draft, context);
  try {
    return await createPost(client, uploadedDraft);
  } catch (error) {
    const missingIds = getMissingMediaIds(error);
    if (missingIds.length === 0) throw error;
    const photos = uploadedDraft.photos.map((photo) =>
      missingIds.includes(photo.mediaId ?? '') ? { file: photo.file } : photo,
    );
    return createPost(client, await uploadPhotos(client, { ...draft, photos }, context));
  }
}

/** Uploads the photos that the server lacks, including any it has dropped, and creates the post. */
export async function sendDraft(
  client: ApiClient,
  draft: PostDraft,
  context: SendContext<PostDraft>,
): Promise<Post> {
  try {
    return await publishDraft(client, draft, context);
  } catch (error) {
    setUploadState(draft.id, 'interrupted');
    throw error;
  }
}
