import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '@/components/query';
import { UserAvatar } from '@/components/shared';
import { IconButton, RowFrame, Text, Touchable, type RowPosition } from '@/components/ui';
import { formatRelativeTime } from '@/lib/relativeTime';
import { sizes, spacing } from '@/theme';

import type { CommentView } from '../applyFeedWrites';

const AVATAR_SIZE = 32;

interface CommentRowProps {
  comment: CommentView;
  position: RowPosition;
  now: Date;
  onOpenMenu: (comment: CommentView) => void;
}

export function CommentRow({ comment, position, now, onOpenMenu }: CommentRowProps): ReactElement {
  const navigation = useNavigation();
  const { author } = comment;
  const age = formatRelativeTime(comment.createdAt, now);
  return (
    <RowFrame position={position} style={styles.row} testID="comment">
      <View style={styles.header}>
        <Touchable
          label={`${author.displayName}, ${comment.isPending ? 'pending' : age}`}
          feedback="opacity"
          onPress={() => navigation.navigate('Climber', { userId: author.id })}
          style={styles.author}
        >
          <UserAvatar user={author} size={AVATAR_SIZE} />
          <Text variant="secondaryStrong" numberOfLines={1} style={styles.name}>
            {author.displayName}
          </Text>
          {comment.isPending ? (
            <PendingBadge />
          ) : (
            <Text variant="secondary" numberOfLines={1} style={styles.age}>
              {age}
            </Text>
          )}
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for the comment by ${author.displayName}`}
          variant="plain"
          color="textSecondary"
          onPress={() => onOpenMenu(comment)}
        />
      </View>
      <Text selectable style={styles.body}>
        {comment.body}
      </Text>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 },
  body: { marginTop: -6, marginLeft: AVATAR_SIZE + spacing.sm, marginRight: spacing.md },
});
