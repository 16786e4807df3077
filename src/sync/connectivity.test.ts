import NetInfo from '@react-native-community/netinfo';

import { apiClient } from '@/api/client';
import { FakeResponse, installFakeApi } from '@/testing/fakeApi';

import { getIsOnline, startConnectivityMonitor } from './connectivity';
import { UNREACHABLE_PROBE_INTERVAL_MS } from './ReachabilityProbe';

const LOGIN_PAGE = new FakeResponse(200, '<html>Hut Wi-Fi</html>');

let fakeApi;
let stopMonitor;

function reportNetwork(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

async function failRequest() {
  await apiClient.get('/me').catch(() => undefined);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  fakeApi = installFakeApi({ 'GET /health': { status: 'ok' } });
  stopMonitor = startConnectivityMonitor('');
  reportNetwork({ isConnected: true, isInternetReachable: true });
});

afterEach(() => stopMonitor());

test('is online on a network that the system has not validated', () => {
  reportNetwork({ isConnected: true, isInternetReachable: false });

  expect(getIsOnline()).toBe(true);
});

test('is offline without a network', () => {
  reportNetwork({ isConnected: false });

  expect(getIsOnline()).toBe(false);
});

test('makes no request at start', async () => {
  await jest.advanceTimersByTimeAsync(UNREACHABLE_PROBE_INTERVAL_MS);

  expect(fakeApi.requests).toEqual([]);
});

test('stays online when a request fails and /health answers', async () => {
  await failRequest();

  expect(getIsOnline()).toBe(true);
});

test('goes offline behind a login page', async () => {
  fakeApi.routes = { 'GET /health': LOGIN_PAGE, 'GET /me': LOGIN_PAGE };

  await failRequest();

  expect(getIsOnline()).toBe(false);
});

test('goes online once /health answers again', async () => {
  fakeApi.routes['GET /health'] = LOGIN_PAGE;
  await failRequest();

  fakeApi.routes['GET /health'] = { status: 'ok' };
  await jest.advanceTimersByTimeAsync(UNREACHABLE_PROBE_INTERVAL_MS);

  expect(getIsOnline()).toBe(true);
});
