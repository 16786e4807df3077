import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/components/shared';
import { Icon, IconButton, Text } from '@/components/ui';
import { formatLocalTime } from '@/lib/zonedTime';
import { sizes, spacing } from '@/theme';

import type { StoredMessageRow } from '../buildMessageRows';
import type { Message, Thread } from '../types';
import { formatDelay, formatReadState, getShortName } from '../formatters';
import { Bubble } from './Bubble';
import { MessagePhoto } from './MessagePhoto';
import { AVATAR_SIZE, messageStyles } from './messageStyles';

interface StoredMessageProps {
  row: StoredMessageRow;
  thread: Thread;
  /** Set while the user chooses a message to report. */
  onReport?: (message: Message) => void;
}

export function StoredMessage({ row, thread, onReport }: StoredMessageProps): ReactElement {
  const { message, isOwn, isFirstInGroup, isLastInGroup, hasReadState } = row;
  const { author, body, media, sentAt, writtenAt } = message;
  const hasSender = !isOwn && thread.kind === 'outing';
  const isRemoved = !media && body === '';
  const isReportable = onReport !== undefined && !isOwn && !isRemoved;
  const time = formatLocalTime(writtenAt ?? sentAt);
  const readState = hasReadState ? ` · ${formatReadState(thread, message)}` : '';

  return (
    <View
      testID="message"
      style={[
        isOwn ? messageStyles.own : messageStyles.received,
        hasSender && messageStyles.besideAvatar,
        isFirstInGroup && messageStyles.groupStart,
      ]}
    >
      {hasSender && isFirstInGroup && (
        <View style={messageStyles.note}>
          <Text
            variant="secondaryMedium"
            color="textSecondary"
            numberOfLines={1}
            style={messageStyles.noteText}
          >
            {getShortName(thread, author)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        </View>
      )}
      <View style={[styles.line, isOwn && styles.ownLine, isReportable && styles.reportableLine]}>
        <View style={[styles.content, isOwn && styles.ownContent]}>
          {media && (
            <MessagePhoto
              photo={media}
              label={isOwn ? 'Your photo' : `Photo from ${author.displayName}`}
            />
          )}
          {body !== '' && <Bubble body={body} variant={isOwn ? 'own' : 'received'} />}
          {isRemoved && <Bubble body="This message was removed" variant="removed" />}
          {hasSender && isLastInGroup && (
            <UserAvatar user={author} size={AVATAR_SIZE} style={styles.avatar} />
          )}
        </View>
        {isReportable && (
          <IconButton
            icon="flag-outline"
            label={`Report the message from ${author.displayName} at ${time}`}
            variant="plain"
            color="danger"
            onPress={() => onReport(message)}
          />
        )}
      </View>
      {writtenAt !== undefined && (
        <View style={messageStyles.note}>
          <Icon name="time-outline" size={13} color="warning" />
          <Text variant="caption" color="warning" style={messageStyles.noteText}>
            {formatDelay(writtenAt, sentAt) + readState}
          </Text>
        </View>
      )}
      {writtenAt === undefined && !hasSender && isLastInGroup && (
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {time + readState}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  ownLine: { justifyContent: 'flex-end' },
  reportableLine: { marginRight: -sizes.touchTarget },
  content: { flexShrink: 1, alignItems: 'flex-start', gap: 3 },
  ownContent: { alignItems: 'flex-end' },
  avatar: { position: 'absolute', left: -(AVATAR_SIZE + spacing.sm), bottom: 0 },
  time: { paddingHorizontal: spacing.sm },
});
