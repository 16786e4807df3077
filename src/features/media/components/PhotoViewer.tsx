import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

import { PhotoPager } from './PhotoPager';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  /** Server URLs, or URIs of stored files. */
  urls: readonly string[];
  initialIndex?: number;
  onClose: () => void;
}

/** Shows photos full screen for as long as it is rendered. */
export function PhotoViewer({ urls, initialIndex = 0, onClose }: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <Modal
      aria-label="Photo viewer"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.viewer}>
        <PhotoPager
          urls={urls}
          index={index}
          onIndexChange={setIndex}
          width={width}
          height={height}
          isScrollEnabled={!isZoomed}
          renderPage={(url, page) => (
            <ZoomablePhoto
              url={url}
              label={`Photo ${page + 1} of ${urls.length}`}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            />
          )}
        />
        <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
          <IconButton icon="close" label="Close photo" variant="overlay" onPress={onClose} />
        </View>
        {urls.length > 1 && !isZoomed && (
          <View style={[styles.bar, styles.paging, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              variant="overlay"
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Text variant="figure" color="onImage" aria-live="polite" style={styles.counter}>
              {index + 1} / {urls.length}
            </Text>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              variant="overlay"
              disabled={index === urls.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.imageBackground },
  bar: {
    position: 'absolute',
    left: spacing.margin,
    right: spacing.margin,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  paging: { justifyContent: 'center', gap: spacing.lg },
  counter: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.imageOverlay,
  },
}));
