import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SummitArtwork, UserAvatar } from '@/components/shared';
import {
  Badge,
  CountBadge,
  Icon,
  IconTile,
  RowFrame,
  Text,
  Touchable,
  type RowPosition,
} from '@/components/ui';
import { useToday } from '@/lib/clock';
import { useQueuedWrites } from '@/sync';
import { spacing } from '@/theme';

import type { Thread } from '../types';
import { formatListTime, formatPreview, getPartner, getThreadTitle } from '../formatters';
import { isMessageWrite } from '../writes';

export const THREAD_PICTURE_SIZE = 50;

function ThreadPicture({ thread, userId }: { thread: Thread; userId: string }): ReactElement {
  if (thread.outing) {
    const { id, difficulty, altitudeM } = thread.outing.summit;
    return (
      <SummitArtwork
        id={id}
        difficulty={difficulty}
        altitudeM={altitudeM}
        size={THREAD_PICTURE_SIZE}
        radius={14}
      />
    );
  }
  const partner = getPartner(thread, userId);
  return partner ? (
    <UserAvatar user={partner} size={THREAD_PICTURE_SIZE} />
  ) : (
    <IconTile icon="person-outline" tone="neutral" size={THREAD_PICTURE_SIZE} />
  );
}

interface ThreadRowProps {
  thread: Thread;
  userId: string;
  position: RowPosition;
}

export function ThreadRow({ thread, userId, position }: ThreadRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const writes = useQueuedWrites(
    (write) => isMessageWrite(write) && write.payload.threadId === thread.id,
  );
  const hasFailure = writes.some((write) => write.failure);
  const unsentState = hasFailure ? 'Message not sent' : 'Waiting to send';
  const title = getThreadTitle(thread, userId);
  const preview = writes.length > 0 ? unsentState : formatPreview(thread, userId);
  const time = thread.lastMessage && formatListTime(thread.lastMessage, today);
  const isUnread = thread.unreadCount > 0;
  const isHighlighted = isUnread && !thread.isMuted;
  const isCancelled = thread.outing?.status === 'cancelled';
  const previewColor = isHighlighted ? 'text' : 'textSecondary';

  return (
    <RowFrame position={position}>
      <Touchable
        label={[
          title,
          isCancelled && 'cancelled',
          thread.isMuted && 'muted',
          isUnread && `${String(thread.unreadCount)} unread`,
          preview,
          time,
        ]
          .filter(Boolean)
          .join(', ')}
        feedback="opacity"
        style={styles.row}
        onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      >
        <ThreadPicture thread={thread} userId={userId} />
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text
              variant={isHighlighted ? 'bodyStrong' : 'bodyMedium'}
              numberOfLines={1}
              style={styles.flexible}
            >
              {title}
            </Text>
            <Text variant="caption" color={isHighlighted ? 'accent' : 'textSecondary'}>
              {time}
            </Text>
          </View>
          <View style={styles.line}>
            {isCancelled && <Badge label="Cancelled" tone="danger" />}
            {writes.length > 0 && (
              <Icon
                name={hasFailure ? 'alert-circle' : 'time-outline'}
                size={14}
                color={hasFailure ? 'danger' : 'textSecondary'}
              />
            )}
            <Text
              variant="secondary"
              color={hasFailure ? 'danger' : previewColor}
              numberOfLines={isCancelled ? 1 : 2}
              style={styles.flexible}
            >
              {preview}
            </Text>
            {thread.isMuted && (
              <Icon name="notifications-off-outline" size={16} color="textSecondary" />
            )}
            <CountBadge count={thread.unreadCount} />
          </View>
        </View>
      </Touchable>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 80,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
});
