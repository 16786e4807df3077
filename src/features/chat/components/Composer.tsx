import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MessageInput } from '@/components/shared/MessageInput';
import { IconButton, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { useComposer } from '../useComposer';
import { AttachedPhotos } from './AttachedPhotos';

export function Composer({ threadId }: { threadId: string }): ReactElement {
  const composer = useComposer(threadId);
  return (
    <>
      {composer.photos.length > 0 && (
        <AttachedPhotos
          photos={composer.photos}
          disabled={composer.isPreparing}
          onRemove={composer.removePhoto}
        />
      )}
      {composer.error !== undefined && (
        <Text role="alert" variant="secondary" color="danger">
          {composer.error}
        </Text>
      )}
      <MessageInput
        label="Message"
        value={composer.text}
        onChangeText={composer.changeText}
        canSend={composer.canSend}
        onSend={composer.sendDraft}
        isEditable={!composer.isPreparing}
        leading={
          <IconButton
            icon="image-outline"
            label="Add photos"
            variant="plain"
            color="accent"
            disabled={composer.isPreparing}
            onPress={composer.pickPhotos}
            style={styles.photoButton}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  photoButton: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
