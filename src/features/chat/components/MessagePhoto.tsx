import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui';
import { MediaImage, PhotoViewer } from '@/features/media';
import { radius } from '@/theme';

export const PHOTO_WIDTH = 224;
const MIN_HEIGHT = 112;
const MAX_HEIGHT = 300;

interface MessagePhotoProps {
  photo: { url: string; thumbnailUrl: string; width: number; height: number };
  label: string;
}

/** Keeps the photo's shape within limits, and opens it full screen. */
export function MessagePhoto({ photo, label }: MessagePhotoProps): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const height = Math.min(
    Math.max((PHOTO_WIDTH * photo.height) / photo.width, MIN_HEIGHT),
    MAX_HEIGHT,
  );
  return (
    <>
      <Touchable label={label} onPress={() => setIsViewerOpen(true)}>
        <MediaImage url={photo.thumbnailUrl} style={[styles.photo, { height }]} />
      </Touchable>
      {isViewerOpen && <PhotoViewer urls={[photo.url]} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: PHOTO_WIDTH, borderRadius: radius.card } });
