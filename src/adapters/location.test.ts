import * as ExpoLocation from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn().mockResolvedValue(null),
  getCurrentPositionAsync: jest.fn(),
}));

const requestPermission = ExpoLocation.requestForegroundPermissionsAsync as jest.Mock;
const getCurrentPosition = ExpoLocation.getCurrentPositionAsync as jest.Mock;

beforeEach(() => {
  jest.useFakeTimers();
  requestPermission.mockResolvedValue({ granted: true });
});

test('returns the current position', async () => {
  getCurrentPosition.mockResolvedValue({ coords: { latitude: 46.5, longitude: 8 } });

  expect(await location.requestPosition()).toEqual({ status: 'granted', lat: 46.5, lng: 8 });
});

test('asks for the accuracy that turns on GPS', async () => {
  await location.requestPosition();

  expect(getCurrentPosition).toHaveBeenCalledWith({ accuracy: ExpoLocation.Accuracy.High });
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
