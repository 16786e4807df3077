import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/query';
import {
  Button,
  Icon,
  IconButton,
  ProgressBar,
  showToast,
  Text,
  useConfirm,
} from '@/components/ui';
import { useSocketStatus } from '@/realtime';
import { useWriteQueue } from '@/sync';
import { sizes, spacing } from '@/theme';

import type { UnsentMessageRow } from '../buildMessageRows';
import { cancelMessage } from '../outgoingMessages';
import { useUploadProgress } from '../uploadProgress';
import { Bubble } from './Bubble';
import { MessagePhoto, PHOTO_WIDTH } from './MessagePhoto';
import { messageStyles } from './messageStyles';

export function UnsentMessage({ row: { write, isLast } }: { row: UnsentMessageRow }): ReactElement {
  const { id, body, photo } = write.payload;
  const queue = useWriteQueue();
  const confirm = useConfirm();
  const isOffline = useSocketStatus() === 'down';
  const uploadedFraction = useUploadProgress(({ messageId, fraction }) =>
    messageId === id ? fraction : 0,
  );
  const isBlocked = write.failure?.blockedBy !== undefined;
  const failure = isBlocked ? undefined : write.failure;

  function getStatus(): string | undefined {
    if (isBlocked) return 'Waits for the message above';
    if (!isLast) return undefined;
    return isOffline ? 'Sends when you’re back online' : 'Sending…';
  }

  async function deleteMessage(): Promise<void> {
    const hasFollowers = queue.getDependentIds(write.id).length > 0;
    const delivery = write.failure
      ? 'It has not been sent.'
      : 'If it has arrived already, it stays in the chat.';
    const isConfirmed = await confirm({
      title: write.failure ? 'Delete this message?' : 'Stop sending this message?',
      message: hasFollowers ? `${delivery} The messages that wait for it are then sent.` : delivery,
      confirmLabel: write.failure ? 'Delete' : 'Stop sending',
      cancelLabel: write.failure ? undefined : 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed && !(await cancelMessage(queue, write.id))) {
      showToast({ message: 'This message has arrived already.' });
    }
  }

  const status = getStatus();
  return (
    <View testID="message" style={messageStyles.own}>
      <View style={styles.content}>
        {!failure && (
          <IconButton
            icon="close-circle-outline"
            label={photo ? 'Stop sending the photo' : 'Stop sending the message'}
            variant="plain"
            color="textSecondary"
            onPress={() => deleteMessage().catch(showErrorToast)}
          />
        )}
        <View style={styles.bubble}>
          {photo ? (
            <MessagePhoto
              photo={{ ...photo, url: photo.uri, thumbnailUrl: photo.uri }}
              label="Your unsent photo"
            />
          ) : (
            <Bubble body={body} variant={failure ? 'failed' : 'pending'} />
          )}
        </View>
      </View>
      {photo && !write.failure && !isOffline && (
        <ProgressBar progress={uploadedFraction} label="Uploading photo" style={styles.progress} />
      )}
      {failure ? (
        <SendFailure
          reason={failure.message}
          onDelete={() => deleteMessage().catch(showErrorToast)}
          onRetry={() => queue.retry(write.id).catch(showErrorToast)}
        />
      ) : (
        status !== undefined && (
          <View style={messageStyles.note}>
            <Icon name="time-outline" size={13} color="textSecondary" />
            <Text variant="caption" color="textSecondary" style={messageStyles.noteText}>
              {status}
            </Text>
          </View>
        )
      )}
    </View>
  );
}

interface SendFailureProps {
  reason: string;
  onDelete: () => unknown;
  onRetry: () => unknown;
}

function SendFailure({ reason, onDelete, onRetry }: SendFailureProps): ReactElement {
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
          onPress={onDelete}
        />
        <Button
          label="Retry"
          accessibilityLabel="Retry message"
          size="small"
          variant="secondary"
          onPress={onRetry}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The cancel button sits in the margin beside the bubble, so that the text wraps as it will once sent.
  content: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginLeft: -sizes.touchTarget,
  },
  bubble: { flexShrink: 1 },
  progress: { width: PHOTO_WIDTH, marginVertical: spacing.xxs },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
