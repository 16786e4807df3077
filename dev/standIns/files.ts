import { del, delMany, get, keys, set } from 'idb-keyval';

import { pickDocument } from '@/adapters/documentPicker';
import type { Files } from '@/services';

import { downloadBlob } from './download';

const STORED_SCHEME = 'stored:';

async function readBlob(uri: string): Promise<Blob> {
  if (!uri.startsWith(STORED_SCHEME)) {
    return (await fetch(uri)).blob();
  }
  const blob = await get<Blob>(uri);
  if (!blob) {
    throw new Error(`Stored file ${uri} does not exist`);
  }
  return blob;
}

export async function getFileSize(uri: string): Promise<number> {
  return (await readBlob(uri)).size;
}

/** Keeps stored files in IndexedDB, and downloads what a phone would share. */
export const files: Files = {
  pickDocument,
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  async storeFile(userId, file) {
    const uri = `${STORED_SCHEME}${userId}/${crypto.randomUUID()}`;
    await set(uri, await readBlob(file.uri));
    return { ...file, uri };
  },
  deleteStoredFile: (uri) => del(uri),
  async deleteUserFiles(userId) {
    const uris = await keys<string>();
    await delMany(uris.filter((uri) => uri.startsWith(`${STORED_SCHEME}${userId}/`)));
  },
  getDisplayUri: async (uri) => URL.createObjectURL(await readBlob(uri)),
  async createFormData(fieldName, { uri, name, mimeType }) {
    const formData = new FormData();
    formData.append(fieldName, new File([await readBlob(uri)], name, { type: mimeType }));
    return formData;
  },
  async openRemoteFile({ url, token, name }) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
    if (!response.ok) {
      throw new Error(`GET ${url} answered status ${response.status}`);
    }
    downloadBlob(await response.blob(), name);
  },
};
