import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { Files, LocalFile, RemoteFile } from '@/services';

import { pickDocument } from './documentPicker';
import { shareTemporaryFile } from './sharing';

// iOS moves the document directory on an app update, so a stored file's URI is relative to it.
const STORED_SCHEME = 'stored:';
const USERS_DIRECTORY = 'users';

function resolveFile(uri: string): File {
  return uri.startsWith(STORED_SCHEME)
    ? new File(Paths.document, USERS_DIRECTORY, uri.slice(STORED_SCHEME.length))
    : new File(uri);
}

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, USERS_DIRECTORY, userId);
}

async function deleteIfExists(entry: File | Directory): Promise<void> {
  if (entry.exists) {
    entry.delete();
  }
}

export async function getFileSize(uri: string): Promise<number> {
  return resolveFile(uri).size;
}

async function storeFile(userId: string, file: LocalFile): Promise<LocalFile> {
  const source = resolveFile(file.uri);
  const uri = `${STORED_SCHEME}${userId}/${randomUUID()}${source.extension}`;
  getUserDirectory(userId).create({ intermediates: true, idempotent: true });
  await source.copy(resolveFile(uri));
  return { ...file, uri };
}

async function createFormData(fieldName: string, file: LocalFile): Promise<FormData> {
  const formData = new FormData();
  // React Native's FormData streams a {uri} part from disk; the DOM typings do not know that.
  const part = { uri: resolveFile(file.uri).uri, name: file.name, type: file.mimeType };
  formData.append(fieldName, part as unknown as Blob);
  return formData;
}

function openRemoteFile({ url, token, name, mimeType }: RemoteFile): Promise<void> {
  return shareTemporaryFile(name, mimeType, async (file) => {
    await File.downloadFileAsync(url, file, { headers: { Authorization: `Bearer ${token}` } });
  });
}

export const files: Files = {
  pickDocument,
  readBytes: (uri) => resolveFile(uri).bytes(),
  storeFile,
  deleteStoredFile: (uri) => deleteIfExists(resolveFile(uri)),
  deleteUserFiles: (userId) => deleteIfExists(getUserDirectory(userId)),
  getDisplayUri: async (uri) => resolveFile(uri).uri,
  createFormData,
  openRemoteFile,
};
