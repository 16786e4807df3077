import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingBadge, showErrorToast } from '@/components/query';
import { UserAvatar } from '@/components/shared';
import { Button, MenuSheet, showToast } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { storePhoto } from '@/features/media';
import { useServices, type Photo } from '@/services';
import { usePendingWrites, useWriteQueue } from '@/sync';
import { spacing } from '@/theme';

import { profileWrites, setProfilePhotoWrite } from '../writes';

/** Changes the photo at once, independently of the form around it. */
export function ProfilePhotoField(): ReactElement {
  const user = useCurrentUser();
  const services = useServices();
  const writeQueue = useWriteQueue();
  const isPending = usePendingWrites(profileWrites).length > 0;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function queuePhoto(photo: Photo | null): Promise<void> {
    const file = photo && (await storePhoto(services, user.id, photo));
    await writeQueue.enqueue(setProfilePhotoWrite, { file });
  }

  async function pickPhoto(): Promise<void> {
    const [photo] = (await services.photos.pickPhotos(1)).photos;
    if (photo) await queuePhoto(photo);
  }

  async function takePhoto(): Promise<void> {
    const result = await services.photos.takePhoto();
    if (result.status === 'taken') await queuePhoto(result.photo);
    if (result.status === 'denied') {
      showToast({ message: 'Allow the camera for Firnline in your phone’s settings.' });
    }
  }

  return (
    <View style={styles.field}>
      <UserAvatar user={user} size={104} />
      {isPending && <PendingBadge />}
      <Button
        label={user.photoUrl ? 'Change photo' : 'Add a photo'}
        variant="secondary"
        size="small"
        icon="camera-outline"
        onPress={() => {
          setIsMenuOpen(true);
        }}
      />
      <MenuSheet
        title="Profile photo"
        isOpen={isMenuOpen}
        onClose={() => {
          setIsMenuOpen(false);
        }}
        actions={[
          {
            label: 'Choose from library',
            icon: 'images-outline',
            onPress: () => pickPhoto().catch(showErrorToast),
          },
          {
            label: 'Take a photo',
            icon: 'camera-outline',
            onPress: () => takePhoto().catch(showErrorToast),
          },
          user.photoUrl !== null && {
            label: 'Remove photo',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => queuePhoto(null).catch(showErrorToast),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { alignItems: 'center', gap: spacing.sm } });
