import { waitFor } from '@testing-library/react-native';

import { ApiError, NetworkError } from '@/api/errors';
import { createPostWrite } from '@/features/feed/writes';
import { realtimeSocket } from '@/realtime';
import { createMessage } from '@/testing/chatFixtures';
import { createErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { TEST_SUMMIT } from '@/testing/outingFixtures';
import { TestDevice } from '@/testing/TestDevice';

import { cancelMessage, enqueueMessage } from './outgoingMessages';
import { chatWrites } from './writes';

const photo = {
  uri: 'stored:photo',
  name: 'a.jpg',
  size: 1,
  mimeType: 'image/jpeg',
  width: 4,
  height: 3,
};

let device: TestDevice;
let sendRequest: jest.SpyInstance;

const getSentFrames = () => sendRequest.mock.calls.map(([, data]) => data);
const getSentContents = () => getSentFrames().map((frame) => frame.mediaUrl ?? frame.body);
const enqueue = (content) =>
  enqueueMessage(device.store.writeQueue, { threadId: 'a', body: '', ...content });
const waitUntilSent = () => waitFor(() => expect(device.writes).toEqual([]));

beforeEach(async () => {
  let uploadCount = 0;
  installFakeApi({ 'POST /media': () => ({ url: `/media/${++uploadCount}` }) });
  sendRequest = jest.spyOn(realtimeSocket, 'sendRequest').mockResolvedValue(createMessage(1));
  device = new TestDevice([...chatWrites, createPostWrite]);
  device.isOnline = false;
  await device.start();
});

afterEach(async () => {
  await device.stop();
  sendRequest.mockRestore();
});

test('a message keeps its id through lost acks and restarts', async () => {
  await enqueue({ body: 'Hello' });
  for (let attempt = 0; attempt < 3; attempt++) {
    sendRequest.mockRejectedValueOnce(new NetworkError());
    await device.reconnect();
    await device.start();
  }
  await device.reconnect();

  const sentIds = getSentFrames().map(({ id }) => id);
  expect(sentIds).toEqual(Array(4).fill(sentIds[0]));
});

test('texts and photos of one thread are sent in order', async () => {
  await enqueue({ body: 'First' });
  await enqueue({ photo });
  await enqueue({ body: 'Last' });
  sendRequest.mockRejectedValueOnce(new NetworkError());
  await device.reconnect();
  await device.reconnect();
  await waitUntilSent();

  expect(getSentContents()).toEqual(['First', 'First', '/media/1', 'Last']);
});

test('a failing upload does not hold up another thread', async () => {
  installFakeApi();
  await enqueue({ photo });
  await enqueue({ threadId: 'b', body: 'Elsewhere' });
  await device.reconnect();

  expect(getSentContents()).toEqual(['Elsewhere']);
});

test('a retry reuses the upload unless the server has dropped it', async () => {
  await enqueue({ photo });
  sendRequest
    .mockRejectedValueOnce(new NetworkError())
    .mockRejectedValueOnce(new ApiError(422, { code: 'media_missing', message: 'Expired.' }));
  await device.reconnect();
  await device.reconnect();

  expect(getSentContents()).toEqual(['/media/1', '/media/1', '/media/2']);
});

test('a sent photo is deleted from the phone', async () => {
  await enqueue({ photo });
  await device.reconnect();

  expect(device.files.deleteStoredFile).toHaveBeenCalledWith(photo.uri);
});

test('a stuck post does not hold up a chat photo or its caption', async () => {
  installFakeApi({
    'POST /media': { id: 'media-1', url: '/media/1' },
    'POST /posts': createErrorResponse(503, 'Unavailable'),
  });
  const draft = {
    id: 'post-1',
    summit: TEST_SUMMIT,
    outing: null,
    caption: '',
    photos: [{ file: photo }],
  };
  await device.store.writeQueue.enqueue(createPostWrite, draft);
  await enqueue({ photo });
  await enqueue({ body: 'Caption' });
  await device.reconnect();

  expect(getSentContents()).toEqual(['/media/1', 'Caption']);
});

describe('after a refused photo', () => {
  beforeEach(async () => {
    installFakeApi({ 'POST /media': createErrorResponse(422, 'This is not a photo.') });
    await enqueue({ photo });
    await enqueue({ body: 'Caption' });
    await device.reconnect();
  });

  test('its caption waits', () => {
    expect(getSentContents()).toEqual([]);
  });

  test('deleting the photo sends its caption', async () => {
    await cancelMessage(device.store.writeQueue, device.writes[0].id);
    await waitUntilSent();

    expect(getSentContents()).toEqual(['Caption']);
  });
});

test('a message tells how long it waited on the phone', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2030-07-17T02:51:00Z'));
  await enqueue({ body: 'At the hut' });
  now.mockReturnValue(Date.parse('2030-07-17T08:51:00Z'));
  await device.reconnect();
  now.mockRestore();

  expect(getSentFrames()).toMatchObject([{ delaySeconds: 6 * 60 * 60 }]);
});
