import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/query';
import { Badge, Button, Card, ProgressBar, Text, useConfirm } from '@/components/ui';
import { MediaImage } from '@/features/media';
import { formatCount } from '@/lib/text';
import { useIsOnline, useWriteQueue, type QueuedWrite } from '@/sync';
import { radius, spacing } from '@/theme';

import { mayBePublished, useUploadStates } from '../sendDraft';
import type { PostDraft } from '../types';
import { deletePostWrite, toPostDeletion } from '../writes';

/** A post that the server has not confirmed: uploading, waiting, interrupted or refused. */
export function DraftCard({ write }: { write: QueuedWrite<PostDraft> }): ReactElement {
  const navigation = useNavigation();
  const queue = useWriteQueue();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { failure, payload: draft } = write;
  const uploadState = useUploadStates((states) => states[draft.id]);
  const isRefused = failure?.status !== undefined && failure.status < 500;
  const isUploading = typeof uploadState === 'number';
  const hasFailed = failure !== undefined || (isOnline && uploadState === 'interrupted');
  const uploadedCount = draft.photos.filter(({ mediaId }) => mediaId !== undefined).length;
  const progressText = `${uploadedCount} of ${formatCount(draft.photos.length, 'photo')} sent`;
  const isUnconfirmed = mayBePublished(draft) && !isRefused;
  const [cover] = draft.photos;

  function getStatus(): string {
    if (failure) return failure.message;
    if (isUploading) return `Uploading · ${progressText}`;
    if (isUnconfirmed) return 'Sent, but not confirmed yet. It may be public already.';
    if (!isOnline) return 'Posts when you’re back online';
    return hasFailed ? `Upload failed · ${progressText}` : 'Waiting to upload';
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this post?',
      message: isUnconfirmed
        ? 'It may have been shared already. If so, it is taken down as soon as Firnline can be reached. The photos in your library stay.'
        : 'It hasn’t been shared. The photos in your library stay.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDiscarding(true);
    const isCancelled = await queue.cancel(write.id).finally(() => setIsDiscarding(false));
    if (!isCancelled) await queue.enqueue(deletePostWrite, toPostDeletion(draft));
  }

  return (
    <Card style={styles.card} testID="draft">
      <View style={styles.summary}>
        {cover && <MediaImage url={cover.file.uri} style={styles.cover} />}
        <View style={styles.fill}>
          <Text variant="bodyMedium" numberOfLines={1}>
            {draft.summit.name}
          </Text>
          <Text variant="secondary" color={hasFailed ? 'danger' : 'textSecondary'}>
            {getStatus()}
          </Text>
        </View>
        <Badge label="Draft" />
      </View>
      {isUploading && <ProgressBar progress={uploadState} label="Upload progress" />}
      <View style={styles.actions}>
        {hasFailed && (
          <Button
            label="Retry"
            size="small"
            style={styles.action}
            onPress={() => queue.retry(write.id).catch(showErrorToast)}
          />
        )}
        {failure && (
          <Button
            label="Edit"
            size="small"
            variant="secondary"
            style={styles.action}
            onPress={() => navigation.navigate('Composer', { writeId: write.id })}
          />
        )}
        <Button
          label="Discard"
          size="small"
          variant="neutral"
          isLoading={isDiscarding}
          style={styles.action}
          onPress={() => discardDraft().catch(showErrorToast)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md, marginBottom: spacing.gap },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: 52, height: 52, borderRadius: radius.field },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
