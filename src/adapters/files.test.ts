import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function storePhoto(userId: string) {
  const source = new File(Paths.cache, 'photo.jpg');
  source.write(new Uint8Array([1, 2, 3]));
  const photo = { uri: source.uri, name: 'photo.jpg', size: 3, mimeType: 'image/jpeg' };
  return files.storeFile(userId, photo);
}

async function checkExists(uri: string) {
  return new File(await files.getDisplayUri(uri)).exists;
}

test('returns null from a cancelled document picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickDocument(['text/csv'])).toBeNull();
});

test('gives a stored file a URI that is independent of the document directory', async () => {
  expect((await storePhoto('user-a')).uri).toMatch(/^stored:user-a\/[\w-]+\.jpg$/);
});

test('reads the bytes of a stored file', async () => {
  const { uri } = await storePhoto('user-a');

  expect([...(await files.readBytes(uri))]).toEqual([1, 2, 3]);
});

test('deletes a stored file twice without an error', async () => {
  const { uri } = await storePhoto('user-a');

  await files.deleteStoredFile(uri);
  await files.deleteStoredFile(uri);

  expect(await checkExists(uri)).toBe(false);
});

test("deletes one user's files and keeps another's", async () => {
  const deleted = await storePhoto('user-a');
  const kept = await storePhoto('user-b');

  await files.deleteUserFiles('user-a');

  expect([await checkExists(deleted.uri), await checkExists(kept.uri)]).toEqual([false, true]);
});

test('builds a form part from the absolute URI of a stored file', async () => {
  const photo = await storePhoto('user-a');
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();

  await files.createFormData('file', photo);

  const uri = expect.stringMatching(/^file:/);
  expect(append).toHaveBeenCalledWith('file', { uri, name: 'photo.jpg', type: 'image/jpeg' });
});

test('downloads a remote file with the token, then shares it', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation();
  const url = 'https://api.firnline.test/media/1';

  await files.openRemoteFile({ url, token: 'abc', name: 'a.pdf', mimeType: 'application/pdf' });

  const options = { headers: { Authorization: 'Bearer abc' } };
  expect(download).toHaveBeenCalledWith(url, expect.any(File), options);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/a\.pdf$/), expect.anything());
});
