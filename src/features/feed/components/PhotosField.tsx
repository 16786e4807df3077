import { useState, type ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { showErrorToast } from '@/components/query';
import {
  Button,
  ButtonRow,
  Field,
  Icon,
  Notice,
  showToast,
  Text,
  Touchable,
} from '@/components/ui';
import { MediaImage } from '@/features/media';
import { formatCount } from '@/lib/text';
import { useServices, type Photo } from '@/services';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { FEED_LIMITS } from '../types';

const LIMIT_MESSAGE = `A post can have up to ${FEED_LIMITS.photoCount} photos.`;

interface PhotosFieldProps {
  value: readonly Photo[];
  onChange: (photos: Photo[]) => void;
  error?: string;
}

/** The composer's photos, from the library or the camera. The first is the cover. */
export function PhotosField({ value, onChange, error }: PhotosFieldProps): ReactElement {
  const styles = useStyles();
  const { photos: photoService } = useServices();
  const [refusal, setRefusal] = useState<string>();
  const remainingCount = FEED_LIMITS.photoCount - value.length;

  function changePhotos(photos: Photo[], rejectedCount = 0): void {
    const rejection = `${formatCount(rejectedCount, 'photo was', 'photos were')} left out.`;
    setRefusal(rejectedCount > 0 ? `${LIMIT_MESSAGE} ${rejection}` : undefined);
    onChange(photos);
  }

  async function pickPhotos(): Promise<void> {
    const { photos, rejectedCount } = await photoService.pickPhotos(remainingCount);
    const newPhotos = photos.filter((photo) => !value.some(({ uri }) => uri === photo.uri));
    changePhotos([...value, ...newPhotos], rejectedCount);
  }

  async function takePhoto(): Promise<void> {
    const result = await photoService.takePhoto();
    if (result.status === 'taken') changePhotos([...value, result.photo]);
    if (result.status === 'denied') {
      showToast({
        message: 'Allow the camera in Settings to take a photo.',
        actionLabel: 'Settings',
        onAction: () => Linking.openSettings(),
      });
    }
  }

  function addPhotos(openSource: () => Promise<void>): void {
    if (remainingCount === 0) setRefusal(`${LIMIT_MESSAGE} Remove one to add another.`);
    else openSource().catch(showErrorToast);
  }

  const counter = (
    <Text variant="figureSmall" color="textSecondary">
      {value.length}/{FEED_LIMITS.photoCount}
    </Text>
  );
  return (
    <Field
      label="Photos"
      counter={counter}
      error={error}
      hint={value.length > 1 ? 'Tap a photo to make it the cover.' : undefined}
    >
      <View style={styles.content}>
        {refusal && <Notice tone="warning" message={refusal} />}
        {value.length === 0 && (
          <Touchable
            label="Add photos"
            onPress={() => addPhotos(pickPhotos)}
            style={styles.placeholder}
          >
            <Icon name="images-outline" size={34} color="accent" />
            <Text variant="bodyStrong">Add photos</Text>
            <Text variant="secondary" align="center">
              Their location data is never shared.
            </Text>
          </Touchable>
        )}
        {value.length > 0 && (
          <View style={styles.grid}>
            {value.map((photo, index) => {
              const otherPhotos = value.filter((other) => other !== photo);
              return (
                <View key={photo.uri} style={value.length > 6 ? styles.smallCell : styles.cell}>
                  <Touchable
                    label={index === 0 ? 'Photo 1, the cover' : `Make photo ${index + 1} the cover`}
                    onPress={() => changePhotos([photo, ...otherPhotos])}
                    style={styles.photo}
                  >
                    <MediaImage url={photo.uri} style={styles.photo} />
                    {index === 0 && (
                      <Text variant="caption" color="onImage" style={styles.coverLabel}>
                        Cover
                      </Text>
                    )}
                  </Touchable>
                  <Touchable
                    label={`Remove photo ${index + 1}`}
                    onPress={() => changePhotos(otherPhotos)}
                    style={styles.removeTarget}
                  >
                    <View style={styles.remove}>
                      <Icon name="close" size={15} color="onImage" />
                    </View>
                  </Touchable>
                </View>
              );
            })}
          </View>
        )}
        <ButtonRow>
          <Button
            label="Library"
            icon="images-outline"
            variant="secondary"
            size="medium"
            onPress={() => addPhotos(pickPhotos)}
          />
          <Button
            label="Camera"
            icon="camera-outline"
            variant="secondary"
            size="medium"
            onPress={() => addPhotos(takePhoto)}
          />
        </ButtonRow>
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.sm },
  placeholder: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '33.33%', aspectRatio: 1, padding: 3 },
  smallCell: { width: '25%', aspectRatio: 1, padding: 3 },
  photo: { flex: 1, borderRadius: radius.field },
  coverLabel: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radius.badge,
    backgroundColor: colors.imageOverlay,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.sm,
  },
  remove: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.imageOverlay },
}));
