import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/components/shared';
import { Text } from '@/components/ui';
import { formatLocalTime } from '@/lib/zonedTime';
import { spacing } from '@/theme';

import type { StoredMessageRow } from '../buildMessageRows';
import type { Thread } from '../types';
import { formatReadState, getShortName } from '../formatters';
import { Bubble } from './Bubble';
import { MessagePhoto } from './MessagePhoto';
import { AVATAR_SIZE, messageStyles } from './messageStyles';

export function StoredMessage({
  row,
  thread,
}: {
  row: StoredMessageRow;
  thread: Thread;
}): ReactElement {
  const { message, isOwn, isFirstInGroup, isLastInGroup, hasReadState } = row;
  const { author, body, media } = message;
  const hasSender = !isOwn && thread.kind === 'outing';
  const time = formatLocalTime(message.sentAt);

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
      {media && (
        <MessagePhoto
          photo={media}
          label={isOwn ? 'Your photo' : `Photo from ${author.displayName}`}
        />
      )}
      {body !== '' && <Bubble body={body} variant={isOwn ? 'own' : 'received'} />}
      {!media && body === '' && <Bubble body="This photo was removed" variant="received" />}
      {hasSender && isLastInGroup && (
        <UserAvatar user={author} size={AVATAR_SIZE} style={styles.avatar} />
      )}
      {!hasSender && isLastInGroup && (
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {hasReadState ? `${time} · ${formatReadState(thread, message)}` : time}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { position: 'absolute', left: 0, bottom: 0 },
  time: { paddingHorizontal: spacing.sm },
});
