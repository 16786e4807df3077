import * as ExpoLocation from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const getPermission = ExpoLocation.getForegroundPermissionsAsync as jest.Mock;
const requestPermission = ExpoLocation.requestForegroundPermissionsAsync as jest.Mock;
const getCurrentPosition = ExpoLocation.getCurrentPositionAsync as jest.Mock;
const getLastKnownPosition = ExpoLocation.getLastKnownPositionAsync as jest.Mock;

const FIX = { coords: { latitude: 46.5, longitude: 8, accuracy: 12 }, timestamp: 1000 };

beforeEach(() => {
  jest.clearAllMocks();
  getPermission.mockResolvedValue({ granted: false });
  getLastKnownPosition.mockResolvedValue(null);
  getCurrentPosition.mockResolvedValue(FIX);
  jest.useFakeTimers();
  requestPermission.mockResolvedValue({ granted: true });
});

test('returns the current position with its accuracy and timestamp', async () => {
  expect(await location.requestPosition()).toEqual({
    status: 'granted',
    lat: 46.5,
    lng: 8,
    accuracyM: 12,
    timestamp: 1000,
    isApproximate: false,
  });
});

test('requests GPS without the Location Accuracy dialog', async () => {
  await location.requestPosition();

  expect(getCurrentPosition).toHaveBeenCalledWith({
    accuracy: ExpoLocation.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'reports the permission %j as approximate',
  async (details) => {
    requestPermission.mockResolvedValue({ granted: true, ...details });

    expect(await location.requestPosition()).toMatchObject({ isApproximate: true });
  },
);

test('returns an old position if no new fix arrives', async () => {
  getCurrentPosition.mockRejectedValue(new Error('Current location is unavailable'));
  getLastKnownPosition.mockImplementation(async (limits) => (limits ? null : FIX));

  expect(await location.requestPosition()).toMatchObject({ status: 'granted', timestamp: 1000 });
});

test('does not prompt again once access is granted', async () => {
  getPermission.mockResolvedValue({ granted: true });

  await location.requestPosition();

  expect(requestPermission).not.toHaveBeenCalled();
});

test('reports a refused permission as denied', async () => {
  requestPermission.mockResolvedValue({ granted: false });

  expect(await location.requestPosition()).toEqual({ status: 'denied' });
});

test('reports disabled location services as unavailable', async () => {
  getCurrentPosition.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.requestPosition()).toEqual({ status: 'unavailable' });
});

test('reports unavailable after 30 s without a fix', async () => {
  getCurrentPosition.mockReturnValue(new Promise(() => undefined));

  const result = location.requestPosition();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
