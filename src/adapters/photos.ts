import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { API_LIMITS } from '@/api/limits.gen';
import type { CameraResult, CompressedPhoto, Photo, Photos, PhotoSelection } from '@/services';

const MAX_PHOTO_BYTES = API_LIMITS.maxPhotoBytes;

/** Tried in order until the result fits MAX_PHOTO_BYTES. `maxEdge` is in pixels. */
const JPEG_ENCODINGS = [
  { maxEdge: 2048, quality: 0.8 },
  { maxEdge: 1600, quality: 0.6 },
  { maxEdge: 1024, quality: 0.5 },
];

function toPhoto({ uri, width, height, fileName }: ImagePicker.ImagePickerAsset): Photo {
  return { uri, width, height, name: fileName ?? undefined };
}

async function pickPhotos(limit: number): Promise<PhotoSelection> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  // Some Android pickers, and browsers, ignore selectionLimit.
  const assets = result.assets ?? [];
  return {
    photos: assets.slice(0, limit).map(toPhoto),
    rejectedCount: Math.max(0, assets.length - limit),
  };
}

async function takePhoto(): Promise<CameraResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) {
    return { status: 'denied' };
  }
  const result = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
  const asset = result.assets?.[0];
  return asset ? { status: 'taken', photo: toPhoto(asset) } : { status: 'cancelled' };
}

/** Android may destroy the app's activity behind the camera, and then keeps the result for this. */
async function recoverPhoto(): Promise<Photo | null> {
  const result = await ImagePicker.getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? toPhoto(asset) : null;
}

async function encodeJpeg(photo: Photo, maxEdge: number, quality: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(photo.uri);
  if (Math.max(photo.width, photo.height) > maxEdge) {
    context.resize(photo.width >= photo.height ? { width: maxEdge } : { height: maxEdge });
  }
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    // Decoded bitmaps are native memory, which ten photos in a row could exhaust.
    image.release();
    context.release();
  }
}

/** `getFileSize` returns the size in bytes of the file at a URI. */
export function createPhotos(getFileSize: (uri: string) => Promise<number>): Photos {
  async function compressPhoto(photo: Photo): Promise<CompressedPhoto> {
    for (const { maxEdge, quality } of JPEG_ENCODINGS) {
      const { uri, width, height } = await encodeJpeg(photo, maxEdge, quality);
      const size = await getFileSize(uri);
      if (size <= MAX_PHOTO_BYTES) {
        return { uri, width, height, size, name: 'photo.jpg', mimeType: 'image/jpeg' };
      }
    }
    throw new Error(`Photo ${photo.uri} exceeds ${MAX_PHOTO_BYTES} bytes at the lowest quality`);
  }

  return { pickPhotos, takePhoto, recoverPhoto, compressPhoto };
}
