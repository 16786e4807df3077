import { createErrorResponse, FakeResponse, installFakeApi } from '@/testing/fakeApi';
import { buildPost } from '@/testing/feedFixtures';
import { TEST_SUMMIT } from '@/testing/outingFixtures';
import { TestDevice } from '@/testing/TestDevice';

import { createPostWrite, feedWrites, setLikeWrite } from './writes';

const buildPhoto = (uri) => ({
  file: { uri, name: 'photo.jpg', size: 1000, mimeType: 'image/jpeg', width: 4, height: 3 },
});
const draft = {
  id: 'post-1',
  summit: TEST_SUMMIT,
  outing: null,
  caption: '',
  photos: [buildPhoto('stored:first'), buildPhoto('stored:second')],
};

let device;
let fakeApi;

const listUploadedUris = () => device.files.createFormData.mock.calls.map(([, file]) => file.uri);
const getPostedPhotoIds = () =>
  fakeApi.requests.findLast(({ route }) => route === 'POST /posts').body.photoIds;
const acceptUpload = () => ({ id: `media-${listUploadedUris().length}` });

async function queueDraft() {
  await device.store.writeQueue.enqueue(createPostWrite, draft);
  await device.reconnect();
}

beforeEach(async () => {
  fakeApi = installFakeApi({ 'POST /media': acceptUpload, 'POST /posts': buildPost() });
  device = new TestDevice(feedWrites);
  device.isOnline = false;
  await device.start();
});

afterEach(() => device.stop());

test('a draft resumes after a restart without uploading finished photos again', async () => {
  fakeApi.routes['POST /media'] = () =>
    listUploadedUris().length === 1 ? acceptUpload() : createErrorResponse(503, 'Unavailable');
  await queueDraft();

  fakeApi.routes['POST /media'] = () => ({ id: 'media-retried' });
  await device.start();
  await device.reconnect();

  expect(listUploadedUris().filter((uri) => uri === 'stored:first')).toHaveLength(1);
  expect(getPostedPhotoIds()).toEqual(['media-1', 'media-retried']);
});

test('only the photo that the server has dropped is sent again', async () => {
  const refusal = { code: 'media_missing', message: 'Gone', fields: { 'media-1': 'Gone' } };
  fakeApi.routes['POST /posts'] = ({ body }) =>
    body.photoIds.includes('media-1') ? new FakeResponse(422, refusal) : buildPost();

  await queueDraft();

  expect(listUploadedUris()).toEqual(['stored:first', 'stored:second', 'stored:first']);
  expect(getPostedPhotoIds()).toEqual(['media-3', 'media-2']);
});

test('a published draft deletes its files', async () => {
  await queueDraft();

  expect(device.files.deleteStoredFile.mock.calls).toEqual([['stored:first'], ['stored:second']]);
});

test('a refused draft keeps its files', async () => {
  fakeApi.routes['POST /posts'] = createErrorResponse(422, 'Choose a summit from the list.');

  await queueDraft();

  expect(device.writes).toMatchObject([{ failure: { message: 'Choose a summit from the list.' } }]);
  expect(device.files.deleteStoredFile).not.toHaveBeenCalled();
});

test('discarding a draft whose response was lost deletes the post', async () => {
  fakeApi.routes['POST /posts'] = () => {
    throw new Error('connection reset');
  };
  fakeApi.routes['DELETE /posts/post-1'] = jest.fn();
  await queueDraft();

  await device.store.writeQueue.discard(device.writes[0].id);
  await device.reconnect();

  expect(fakeApi.routes['DELETE /posts/post-1']).toHaveBeenCalledTimes(1);
});

test('a draft that is cancelled during an upload is never posted', async () => {
  let cancellation;
  fakeApi.routes['POST /media'] = () => {
    cancellation = device.store.writeQueue.cancel(device.writes[0].id);
    return acceptUpload();
  };
  await queueDraft();

  expect(await cancellation).toBe(true);
  expect(fakeApi.requests.map(({ route }) => route)).toEqual(['POST /media']);
});

test('a failing upload does not hold up a like', async () => {
  fakeApi.routes['POST /media'] = createErrorResponse(503, 'Unavailable');
  fakeApi.routes['PUT /posts/*/like'] = buildPost();
  await queueDraft();

  await device.store.writeQueue.submit(setLikeWrite, { id: 'post-2', isLiked: true });

  expect(device.writes).toMatchObject([{ type: createPostWrite.type }]);
});
