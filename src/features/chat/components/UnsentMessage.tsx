import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/query';
import { Button, Icon, ProgressBar, Text, useConfirm } from '@/components/ui';
import { useSocketStatus } from '@/realtime';
import { useWriteQueue, type QueuedWrite } from '@/sync';
import { spacing } from '@/theme';

import type { UnsentMessageRow } from '../buildMessageRows';
import { useUploadProgress } from '../uploadProgress';
import { Bubble } from './Bubble';
import { MessagePhoto, PHOTO_WIDTH } from './MessagePhoto';
import { messageStyles } from './messageStyles';

export function UnsentMessage({ row: { write, isLast } }: { row: UnsentMessageRow }): ReactElement {
  const { id, body, photo } = write.payload;
  const isWaiting = useSocketStatus() === 'down';
  const uploadedFraction = useUploadProgress(({ messageId, fraction }) =>
    messageId === id ? fraction : 0,
  );

  return (
    <View testID="message" style={messageStyles.own}>
      {photo ? (
        <MessagePhoto
          photo={{ ...photo, url: photo.uri, thumbnailUrl: photo.uri }}
          label="Your unsent photo"
        />
      ) : (
        <Bubble body={body} variant={write.failure ? 'failed' : 'pending'} />
      )}
      {photo && !write.failure && !isWaiting && (
        <ProgressBar progress={uploadedFraction} label="Uploading photo" style={styles.progress} />
      )}
      {write.failure && <SendFailure write={write} reason={write.failure.message} />}
      {!write.failure && isLast && (
        <View style={messageStyles.note}>
          <Icon name="time-outline" size={13} color="textSecondary" />
          <Text variant="caption" color="textSecondary" style={messageStyles.noteText}>
            {isWaiting ? 'Sends when you’re back online' : 'Sending…'}
          </Text>
        </View>
      )}
    </View>
  );
}

function SendFailure({ write, reason }: { write: QueuedWrite; reason: string }): ReactElement {
  const queue = useWriteQueue();
  const confirm = useConfirm();

  async function deleteMessage(): Promise<void> {
    const hasDependents = queue.getDependentIds(write.id).length > 0;
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: hasDependents
        ? 'The photo that waits for it is deleted too.'
        : 'It has not been sent.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await queue.discard(write.id).catch(showErrorToast);
  }

  return (
    <>
      <View role="alert" style={messageStyles.note}>
        <Icon name="alert-circle" size={14} color="danger" />
        <Text variant="caption" color="danger" style={messageStyles.noteText}>
          Not sent. {reason}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label="Delete"
          accessibilityLabel="Delete message"
          size="small"
          variant="neutral"
          onPress={deleteMessage}
        />
        <Button
          label="Retry"
          accessibilityLabel="Retry message"
          size="small"
          variant="secondary"
          onPress={() => queue.retry(write.failure?.blockedBy ?? write.id).catch(showErrorToast)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { width: PHOTO_WIDTH, marginVertical: spacing.xxs },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
