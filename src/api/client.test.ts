import { onlineManager } from '@tanstack/react-query';

import { createApiClient, httpTransport } from './client';
import { REQUEST_TIMEOUT_MS } from './connection';

const client = createApiClient(() => ({ baseUrl: '', token: 'token' }));
let request;
let outcome;

/** Starts a request that stays unanswered until it is aborted. */
async function startRequest(options) {
  outcome = 'pending';
  httpTransport.defaults.adapter = (config) =>
    new Promise((_resolve, reject) => {
      request = config;
      config.signal.addEventListener('abort', () => reject(new Error('aborted')));
    });
  client.get('/me', options).catch((error) => (outcome = error.isTimeout ? 'timeout' : 'error'));
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());

test('times out without progress', async () => {
  await startRequest();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(outcome).toBe('timeout');
});

test('waits for a download that makes progress', async () => {
  await startRequest();

  for (let chunkIndex = 0; chunkIndex < 5; chunkIndex++) {
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    request.onDownloadProgress({});
  }

  expect(outcome).toBe('pending');
});

test('waits for buffered upload bytes to leave at 50 kbit/s', async () => {
  await startRequest();

  request.onUploadProgress({ loaded: 250_000 });
  await jest.advanceTimersByTimeAsync(40_000);

  expect(outcome).toBe('pending');
});

test("does not report the caller's abort as a timeout", async () => {
  const controller = new AbortController();
  await startRequest({ signal: controller.signal });

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(outcome).toBe('error');
});

describe('without a response', () => {
  const createClient = (token = 'token') =>
    createApiClient(
      () => ({ baseUrl: '', token }),
      () => new Error('unconfirmed'),
    );

  beforeEach(() => {
    httpTransport.defaults.adapter = () => Promise.reject(new Error('connection reset'));
  });
  afterEach(() => onlineManager.setOnline(true));

  test('a write is unconfirmed', async () => {
    await expect(createClient().post('/bookings')).rejects.toThrow('unconfirmed');
  });

  test('an offline write is a network error', async () => {
    onlineManager.setOnline(false);

    await expect(createClient().post('/bookings')).rejects.toHaveProperty('name', 'NetworkError');
  });

  test.each([
    ['a read', () => createClient().get('/me')],
    ['a sign-in', () => createClient(null).post('/auth/login')],
  ])('%s is a network error', async (_name, sendRequest) => {
    await expect(sendRequest()).rejects.toHaveProperty('name', 'NetworkError');
  });
});
