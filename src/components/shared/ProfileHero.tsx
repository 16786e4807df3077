import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { HeroHeader, Text } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

import { SummitArtwork } from './SummitArtwork';
import { UserAvatar, type AvatarUser } from './UserAvatar';

const AVATAR_SIZE = 88;

interface ProfileHeroProps {
  user: AvatarUser;
  actions?: ReactNode;
  /** Badges and short facts, set in a row under the name. */
  children: ReactNode;
}

/** The top of a person's full-bleed screen: artwork, portrait and name. */
export function ProfileHero({ user, actions, children }: ProfileHeroProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <HeroHeader height={160} actions={actions} artwork={<SummitArtwork id={user.id} />} />
      <View style={styles.identity}>
        <View style={styles.avatarRing}>
          <UserAvatar user={user} size={AVATAR_SIZE} />
        </View>
        <Text variant="heading" role="heading">
          {user.displayName}
        </Text>
        <View style={styles.facts}>{children}</View>
      </View>
    </View>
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
