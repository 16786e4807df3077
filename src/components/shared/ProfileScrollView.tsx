import type { ReactElement, ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';

import { HeroScrollView, Text } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

import { SummitArtwork } from './SummitArtwork';
import { UserAvatar, type AvatarUser } from './UserAvatar';

const AVATAR_SIZE = 88;

interface ProfileScrollViewProps extends Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  user: AvatarUser;
  actions?: ReactNode;
  /** Badges and short facts, set in a row under the name. */
  facts: ReactNode;
}

/** The body of a person's full-bleed screen: artwork, portrait and name above `children`. */
export function ProfileScrollView({
  user,
  facts,
  children,
  ...scrollProps
}: ProfileScrollViewProps): ReactElement {
  const styles = useStyles();
  return (
    <HeroScrollView
      {...scrollProps}
      height={160}
      title={user.displayName}
      artwork={<SummitArtwork id={user.id} />}
    >
      <View style={styles.identity}>
        <View style={styles.avatarRing}>
          <UserAvatar user={user} size={AVATAR_SIZE} />
        </View>
        <Text variant="heading" role="heading">
          {user.displayName}
        </Text>
        <View style={styles.facts}>{facts}</View>
      </View>
      {children}
    </HeroScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  identity: { gap: spacing.xs, paddingHorizontal: spacing.margin + spacing.xs },
  avatarRing: {
    alignSelf: 'flex-start',
    marginTop: -AVATAR_SIZE / 2 - spacing.xs,
    marginLeft: -spacing.xs,
    marginBottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
