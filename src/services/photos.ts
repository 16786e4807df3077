import type { LocalFile } from './files';

/** A photo with its dimensions in pixels. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
  /** The file's name, if the picker tells it. */
  name?: string;
}

export type CompressedPhoto = Photo & LocalFile;

export interface PhotoSelection {
  /** Empty when the user cancels. */
  photos: Photo[];
  /** How many selected photos were over the limit and left out. */
  rejectedCount: number;
}

export type CameraResult =
  { status: 'taken'; photo: Photo } | { status: 'cancelled' } | { status: 'denied' };

export interface Photos {
  /** Opens the photo library. `limit` is at least 1. */
  pickPhotos(limit: number): Promise<PhotoSelection>;
  takePhoto(): Promise<CameraResult>;
  /** Returns, once, a photo that was taken or picked while the system had ended the app. */
  recoverPhoto(): Promise<Photo | null>;
  /** Encodes `photo` as a temporary JPEG file of at most 2 MB. */
  compressPhoto(photo: Photo): Promise<CompressedPhoto>;
}
