import * as ImagePicker from 'expo-image-picker';

import { API_LIMITS } from '@/api/limits.gen';

import { createPhotos } from './photos';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async ({ compress }: { compress: number }) => ({ uri: `quality-${compress}` }),
      }),
    }),
  },
}));

const launchLibrary = ImagePicker.launchImageLibraryAsync as jest.Mock;
const requestCameraPermission = ImagePicker.requestCameraPermissionsAsync as jest.Mock;
const launchCamera = ImagePicker.launchCameraAsync as jest.Mock;
const getFileSize = jest.fn().mockResolvedValue(500_000);
const photos = createPhotos(getFileSize);
const portrait = { uri: 'file:///portrait.heic', width: 3000, height: 4000 };

test('counts the photos that a picker returns over the limit', async () => {
  launchLibrary.mockResolvedValue({ assets: [portrait, portrait, portrait] });

  expect(await photos.pickPhotos(2)).toEqual({ photos: [portrait, portrait], rejectedCount: 1 });
});

test('returns no photo from a cancelled picker', async () => {
  launchLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhotos(2)).toEqual({ photos: [], rejectedCount: 0 });
});

test('reports a refused camera permission as denied', async () => {
  requestCameraPermission.mockResolvedValue({ granted: false });

  expect(await photos.takePhoto()).toEqual({ status: 'denied' });
});

test('returns the photo that the camera took', async () => {
  requestCameraPermission.mockResolvedValue({ granted: true });
  launchCamera.mockResolvedValue({ assets: [portrait] });

  expect(await photos.takePhoto()).toEqual({ status: 'taken', photo: portrait });
});

test('scales down the longer edge', async () => {
  await photos.compressPhoto(portrait);

  expect(mockResize).toHaveBeenCalledWith({ height: 2048 });
});

test('does not enlarge a small photo', async () => {
  await photos.compressPhoto({ ...portrait, width: 600, height: 800 });

  expect(mockResize).not.toHaveBeenCalled();
});

test('lowers the quality until the file fits 2 MB', async () => {
  getFileSize
    .mockResolvedValueOnce(API_LIMITS.maxPhotoBytes + 1)
    .mockResolvedValueOnce(API_LIMITS.maxPhotoBytes);

  expect(await photos.compressPhoto(portrait)).toMatchObject({
    uri: 'quality-0.6',
    size: API_LIMITS.maxPhotoBytes,
  });
});

test('recovers the photo that Android kept for a destroyed activity', async () => {
  const photo = { uri: 'file:///camera.jpg', width: 4000, height: 3000 };
  (ImagePicker.getPendingResultAsync as jest.Mock).mockResolvedValueOnce({ assets: [photo] });

  expect(await createPhotos(jest.fn()).recoverPhoto()).toEqual(photo);
});

test('recovers no photo from a failed capture', async () => {
  const failure = { code: 'ERR_CAMERA', message: 'The camera failed' };
  (ImagePicker.getPendingResultAsync as jest.Mock).mockResolvedValueOnce(failure);

  expect(await createPhotos(jest.fn()).recoverPhoto()).toBeNull();
});
