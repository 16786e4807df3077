import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { NextPageButton } from '@/components/query';
import { Button, Card, EmptyState, ErrorState, Icon, Skeleton, Touchable } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { MediaImage } from '@/features/media';
import { formatCount } from '@/lib/text';
import { createStyles, radius, spacing } from '@/theme';

import { usePosts } from '../useFeed';

const COLUMN_COUNT = 3;

/** A user's posts as tiles, with their own states. It does not scroll. */
export function PostGrid({ userId }: { userId: string }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isCurrentUser = useCurrentUser().id === userId;
  const list = usePosts(userId);
  const { data: posts, error, isPaused } = list;

  if (!posts && (isPaused || error)) {
    const message = isPaused ? undefined : getErrorMessage(error);
    return <ErrorState isInline isOffline={isPaused} message={message} onRetry={list.refetch} />;
  }
  if (posts?.length === 0) {
    return (
      <Card>
        <EmptyState
          isInline
          icon="images-outline"
          title="No climbs shared yet"
          actions={
            isCurrentUser && (
              <Button
                label="Share a climb"
                variant="secondary"
                size="medium"
                onPress={() => navigation.navigate('Composer')}
              />
            )
          }
        />
      </Card>
    );
  }
  return (
    <View>
      <View style={styles.grid}>
        {posts
          ? posts.map((post) => (
              <Touchable
                key={post.id}
                label={`${post.summit.name}, ${formatCount(post.photoUrls.length, 'photo')}`}
                onPress={() => navigation.navigate('Post', { postId: post.id })}
                style={styles.cell}
              >
                <MediaImage url={post.thumbnailUrl} style={styles.photo} />
                {(post.hidden || post.photoUrls.length > 1) && (
                  <View style={styles.marker}>
                    <Icon name={post.hidden ? 'eye-off' : 'copy'} size={12} color="onImage" />
                  </View>
                )}
              </Touchable>
            ))
          : Array.from({ length: COLUMN_COUNT }, (_, index) => (
              <View key={index} style={styles.cell}>
                <Skeleton height="100%" radius={radius.field} />
              </View>
            ))}
      </View>
      <NextPageButton list={list} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cell: { width: '33.33%', aspectRatio: 1, padding: spacing.xxs },
  photo: { flex: 1, borderRadius: radius.field },
  marker: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.imageOverlay,
  },
}));
