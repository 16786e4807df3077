import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/query';
import { UserAvatar } from '@/components/shared';
import { Card, Icon, IconButton, Notice, Text, Touchable } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { formatNumber } from '@/lib/numbers';
import { formatRelativeTime } from '@/lib/relativeTime';
import { formatCount } from '@/lib/text';
import { useWriteQueue } from '@/sync';
import { sizes, spacing } from '@/theme';

import type { Post } from '../types';
import { setLikeWrite } from '../writes';
import { PhotoCarousel } from './PhotoCarousel';

const PREVIEW_LINE_COUNT = 3;

interface PostCardProps {
  post: Post;
  now: Date;
  /** Shortens the caption, and makes it open the post. */
  isPreview?: boolean;
  onOpenComments: (post: Post) => void;
  onOpenMenu: (post: Post) => void;
}

export const PostCard = memo(function PostCard({
  post,
  now,
  isPreview = false,
  onOpenComments,
  onOpenMenu,
}: PostCardProps): ReactElement {
  const navigation = useNavigation();
  const queue = useWriteQueue();
  const { author, caption, isLiked, outingId } = post;
  const age = formatRelativeTime(post.createdAt, now);

  function toggleLike(): void {
    playHaptic('tick');
    queue.enqueue(setLikeWrite, { id: post.id, isLiked: !isLiked }).catch(showErrorToast);
  }

  return (
    <Card isPadded={false} style={styles.card} testID="post">
      <View style={styles.header}>
        <Touchable
          label={`${author.displayName}, ${age}`}
          feedback="opacity"
          onPress={() => navigation.navigate('Climber', { userId: author.id })}
          style={styles.author}
        >
          <UserAvatar user={author} />
          <View style={styles.fill}>
            <Text variant="bodyMedium" numberOfLines={1}>
              {author.displayName}
            </Text>
            <Text variant="secondary">{age}</Text>
          </View>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for the post by ${author.displayName}`}
          variant="plain"
          onPress={() => onOpenMenu(post)}
        />
      </View>
      {post.hidden && (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          message="Reported, and hidden from others until a moderator reviews it."
          style={styles.notice}
        />
      )}
      <PhotoCarousel key={post.id} post={post} />
      <View style={styles.actions}>
        <Touchable
          label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(post.likeCount, 'like')}`}
          onPress={toggleLike}
          style={styles.action}
        >
          <Icon
            name={isLiked ? 'heart' : 'heart-outline'}
            size={23}
            color={isLiked ? 'danger' : 'text'}
          />
          <Text variant="figure">{formatNumber(post.likeCount)}</Text>
        </Touchable>
        <Touchable
          label={formatCount(post.commentCount, 'comment')}
          onPress={() => onOpenComments(post)}
          style={styles.action}
        >
          <Icon name="chatbubble-outline" size={21} />
          <Text variant="figure">{formatNumber(post.commentCount)}</Text>
        </Touchable>
        <View style={styles.fill} />
        {outingId !== null && (
          <Touchable
            label="View the outing"
            onPress={() => navigation.navigate('Outing', { outingId })}
            style={styles.action}
          >
            <Icon name="calendar-outline" size={16} color="accent" />
            <Text variant="secondaryMedium" color="accent">
              Outing
            </Text>
          </Touchable>
        )}
      </View>
      {caption !== '' &&
        (isPreview ? (
          <Touchable label={caption} feedback="opacity" onPress={() => onOpenComments(post)}>
            <Text numberOfLines={PREVIEW_LINE_COUNT} style={styles.caption}>
              {caption}
            </Text>
          </Touchable>
        ) : (
          <Text selectable style={styles.caption}>
            {caption}
          </Text>
        ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.gap },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: 10,
  },
  notice: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  actions: { flexDirection: 'row', paddingHorizontal: 6, paddingTop: spacing.xxs },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  caption: { marginHorizontal: 14, marginBottom: 14 },
});
