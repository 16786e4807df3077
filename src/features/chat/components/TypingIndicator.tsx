import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

import type { Thread } from '../types';
import { useTypingUserIds } from '../useTypingUserIds';
import { formatTyping } from '../formatters';
import { messageStyles } from './messageStyles';

const DOT_OPACITIES = [1, 0.65, 0.35];

export function TypingIndicator({ thread }: { thread: Thread }): ReactElement | null {
  const styles = useStyles();
  const userIds = useTypingUserIds(thread.id);
  const typists = thread.members.map(({ user }) => user).filter(({ id }) => userIds.includes(id));
  if (typists.length === 0) return null;
  return (
    <View style={[styles.row, thread.kind === 'outing' && messageStyles.besideAvatar]}>
      <View style={styles.bubble}>
        {DOT_OPACITIES.map((opacity) => (
          <View key={opacity} style={[styles.dot, { opacity }]} />
        ))}
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={messageStyles.noteText}
      >
        {formatTyping(thread, typists)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  bubble: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: 13,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.textSecondary },
}));
