import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { MediaImage } from '@/features/media';
import type { Photo } from '@/services';
import { createStyles, radius, spacing } from '@/theme';

interface AttachedPhotosProps {
  photos: readonly Photo[];
  disabled: boolean;
  onRemove: (photo: Photo) => void;
}

export function AttachedPhotos({ photos, disabled, onRemove }: AttachedPhotosProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.uri}
          label={`Remove photo ${String(index + 1)}`}
          disabled={disabled}
          onPress={() => onRemove(photo)}
        >
          <MediaImage url={photo.uri} style={styles.photo} />
          <View style={styles.removeBadge}>
            <Icon name="close" size={14} color="onImage" />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { gap: spacing.sm },
  photo: { width: 72, height: 72, borderRadius: radius.field },
  removeBadge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.imageOverlay,
  },
}));
