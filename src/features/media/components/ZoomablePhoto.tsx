import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles } from '@/theme';

import { MediaImage } from './MediaImage';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  url: string;
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** A full-window photo that a pinch or a double tap zooms, and a drag then pans. */
export function ZoomablePhoto({
  url,
  label,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // The pan is a fraction of the overflow, from -0.5 to 0.5, so zooming out centers the photo.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    })
    .onEnd(() => {
      scheduleOnRN(onZoomChange, scale.get() > 1);
    });
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const overflow = scale.get() - 1;
      if (overflow === 0) return;
      panX.set(clamp(panX.get() + changeX / (width * overflow), -0.5, 0.5));
      panY.set(clamp(panY.get() + changeY / (height * overflow), -0.5, 0.5));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x }) => {
      if (!isZoomed) {
        panX.set(0.5 - x / width);
        panY.set(0);
      }
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: panX.get() * width * (scale.get() - 1) },
      { translateY: panY.get() * height * (scale.get() - 1) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <Animated.View style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <MediaImage url={url} label={label} contentFit="contain" style={styles.photo} />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, backgroundColor: colors.imageBackground },
}));
