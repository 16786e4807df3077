import { REQUEST_TIMEOUT_MS } from '@/api/connection';
import { NetworkError } from '@/api/errors';
import { FakeWebSocket, getLatestWebSocket, installFakeWebSocket } from '@/testing/FakeWebSocket';

import { MAX_RECONNECT_DELAY_MS, PING_INTERVAL_MS, RealtimeSocket } from './RealtimeSocket';

beforeEach(() => {
  jest.useFakeTimers();
  installFakeWebSocket();
});

function openSocket() {
  const socket = new RealtimeSocket();
  const onSessionEnded = jest.fn();
  socket.connect({ baseUrl: 'https://api.test', token: 'secret', onSessionEnded });
  const server = getLatestWebSocket();
  server.receiveFrame('ready');
  return { socket, server, onSessionEnded };
}

test('sends the token as a subprotocol and not in the URL', () => {
  expect(openSocket().server).toMatchObject({
    url: 'wss://api.test/socket',
    protocols: ['bearer', 'secret'],
  });
});

test('resolves a request with the data of its reply', async () => {
  const { socket, server } = openSocket();
  const reply = socket.sendRequest('message');
  server.receiveFrame('message_ack', { id: 'a' }, server.sentFrames[0]?.requestId);
  await expect(reply).resolves.toEqual({ id: 'a' });
});

test('rejects a refused request with the status and message of the server', async () => {
  const { socket, server } = openSocket();
  const reply = socket.sendRequest('message');
  const refusal = { status: 403, code: 'forbidden', message: 'No.' };
  server.receiveFrame('error', refusal, server.sentFrames[0]?.requestId);
  await expect(reply).rejects.toMatchObject(refusal);
});

test('rejects a request with a network error when the socket closes', async () => {
  const { socket, server } = openSocket();
  const reply = socket.sendRequest('message');
  server.close();
  await expect(reply).rejects.toBeInstanceOf(NetworkError);
});

test('reconnects after a close and emits connected', () => {
  const { socket, server } = openSocket();
  const listener = jest.fn();
  socket.subscribe('connected', listener);
  server.close();
  jest.advanceTimersByTime(1_000);
  getLatestWebSocket().receiveFrame('ready');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('drops a socket whose ping gets no reply', () => {
  const { socket } = openSocket();
  jest.advanceTimersByTime(PING_INTERVAL_MS + REQUEST_TIMEOUT_MS);
  expect(socket.status.getState()).toBe('down');
});

test('does not reconnect after disconnect', () => {
  const { socket, server } = openSocket();
  server.close();
  socket.disconnect();
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);
  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('reports a close for an ended session', () => {
  const { server, onSessionEnded } = openSocket();
  server.close(4401);
  expect(onSessionEnded).toHaveBeenCalledTimes(1);
});
