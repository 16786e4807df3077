import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { GradeBadge } from '@/components/shared';
import { Text, Touchable } from '@/components/ui';
import { MediaImage, PhotoPager, PhotoViewer } from '@/features/media';
import { formatGrade } from '@/lib/difficulties';
import { useLengthFormatter } from '@/lib/length';
import { createStyles, radius, sizes, spacing } from '@/theme';

import type { Post } from '../types';

export const PHOTO_ASPECT_RATIO = 1.15;

/** A post's photos at the width of its card, with the summit over them. */
export function PhotoCarousel({ post }: { post: Post }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatAltitude } = useLengthFormatter();
  const width = useWindowDimensions().width - 2 * (spacing.margin + sizes.border);
  const [index, setIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { photoUrls, summit } = post;
  const altitude = formatAltitude(summit.altitudeM);

  return (
    <View>
      <PhotoPager
        urls={photoUrls}
        index={index}
        onIndexChange={setIndex}
        width={width}
        height={Math.round(width / PHOTO_ASPECT_RATIO)}
        renderPage={(url, page) => (
          <Touchable
            label={`View photo ${page + 1} of ${photoUrls.length}, ${summit.name}`}
            feedback="opacity"
            onPress={() => setIsViewerOpen(true)}
            style={styles.photo}
          >
            <MediaImage url={url} style={styles.photo} />
          </Touchable>
        )}
      />
      {photoUrls.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="caption" color="onImage">
            {index + 1}/{photoUrls.length}
          </Text>
        </View>
      )}
      <Touchable
        label={`${summit.name}, ${altitude}, ${formatGrade(summit.difficulty)}`}
        onPress={() => navigation.navigate('Summit', { summitId: summit.id })}
        style={styles.summitTarget}
      >
        <View style={styles.summit}>
          <Text variant="secondaryMedium" numberOfLines={1} style={styles.summitName}>
            {summit.name}
          </Text>
          <Text variant="figureSmall" color="textSecondary">
            {altitude}
          </Text>
          <GradeBadge difficulty={summit.difficulty} />
        </View>
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer urls={photoUrls} initialIndex={index} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: { flex: 1 },
  counter: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.badge,
    backgroundColor: colors.imageOverlay,
    pointerEvents: 'none',
  },
  summitTarget: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.sm,
    maxWidth: '92%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  summit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  summitName: { flexShrink: 1 },
}));
