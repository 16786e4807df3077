import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles, radius } from '@/theme';

import { UserAvatar, type AvatarUser } from './UserAvatar';

interface AvatarStackProps {
  users: readonly AvatarUser[];
  maxCount?: number;
  size?: number;
}

/** Overlapping avatars on a card, with "+N" for those beyond `maxCount`. */
export function AvatarStack({ users, maxCount = 3, size = 30 }: AvatarStackProps): ReactElement {
  const styles = useStyles();
  const hiddenCount = users.length - maxCount;
  return (
    <View aria-hidden style={styles.stack}>
      {users.slice(0, maxCount).map((user) => (
        <UserAvatar key={user.id} user={user} size={size} style={styles.avatar} />
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.avatar, styles.overflow, { minWidth: size, height: size }]}>
          <Text variant="caption" allowFontScaling={false}>
            +{hiddenCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const OVERLAP = 5;

const useStyles = createStyles(({ colors }) => ({
  stack: { flexDirection: 'row', paddingLeft: OVERLAP },
  avatar: { marginLeft: -OVERLAP, borderWidth: 2, borderColor: colors.surface },
  overflow: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
}));
