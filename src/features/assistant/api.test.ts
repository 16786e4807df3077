import { fetch } from 'expo/fetch';

import { createAnswerStream, createTurnPair } from '@/testing/assistantFixtures';

import { streamAnswer } from './api';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

function startAnswer() {
  const stream = createAnswerStream();
  jest.mocked(fetch).mockImplementation(stream.fetch);
  const outcome = streamAnswer({ id: 'id', text: 'When?' }, new AbortController(), jest.fn()).then(
    () => 'complete',
    (error: unknown) => error,
  );
  return { stream, outcome };
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

test('times out after 15 s of silence', async () => {
  const { outcome } = startAnswer();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({ name: 'NetworkError', isTimeout: true });
});

test('outlasts 15 s while events keep arriving', async () => {
  const { stream, outcome } = startAnswer();

  await jest.advanceTimersByTimeAsync(10_000);
  stream.sendEvent('delta', { text: 'Start' });
  await jest.advanceTimersByTimeAsync(10_000);
  stream.sendEvent('end', createTurnPair('id'));

  expect(await outcome).toBe('complete');
});

test('fails if the stream closes before the end event', async () => {
  const { stream, outcome } = startAnswer();

  stream.close();

  expect(await outcome).toMatchObject({ name: 'NetworkError', isTimeout: false });
});
