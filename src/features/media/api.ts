import type { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import type { Files, LocalFile } from '@/services';

interface UploadOptions {
  file: LocalFile;
  purpose: Schemas['MediaPurpose'];
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Uploads a picked or stored file. It expires after a week unless a record attaches it. */
export async function uploadFile(
  client: ApiClient,
  files: Files,
  { file, purpose, onProgress, signal }: UploadOptions,
): Promise<Schemas['Media']> {
  return client.post('/media', {
    query: { purpose },
    body: await files.createFormData('file', file),
    onUploadProgress: onProgress,
    signal,
  });
}

/** Returns the ids of the uploads that `error` reports as expired, which must be sent again. */
export function getMissingMediaIds(error: unknown): string[] {
  const isMissingMedia = error instanceof ApiError && error.code === 'media_missing';
  return isMissingMedia ? Object.keys(error.fields) : [];
}
