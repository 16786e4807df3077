import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { UserAvatar } from '@/components/shared';
import { Icon, IconTile, RowFrame, Text, Touchable, type RowPosition } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { formatRelativeTime } from '@/lib/relativeTime';
import { createStyles, radius, spacing } from '@/theme';

import { CATEGORY_ICONS } from '../categories';

const AVATAR_SIZE = 44;

type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

const SUBJECT_OPENERS: Record<
  Schemas['NotificationSubjectType'],
  (navigation: Navigation, subjectId: string) => void
> = {
  outing: (navigation, outingId) => navigation.navigate('Outing', { outingId }),
  team_gear: (navigation, outingId) => navigation.navigate('Checklist', { outingId, view: 'team' }),
  booking: (navigation, bookingId) => navigation.navigate('Booking', { bookingId }),
  post: (navigation, postId) => navigation.navigate('Post', { postId }),
  guide_application: (navigation) => navigation.navigate('GuideApplication'),
  guide_review: (navigation) => navigation.navigate('Moderation'),
};

interface NotificationRowProps {
  notification: Schemas['Notification'];
  position: RowPosition;
}

export function NotificationRow({ notification, position }: NotificationRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { actor, category, text, detail, isRead, subjectType, subjectId } = notification;
  const age = formatRelativeTime(notification.createdAt, useNow());

  return (
    <RowFrame position={position}>
      <Touchable
        label={[!isRead && 'New', text, detail, age].filter(Boolean).join(', ')}
        feedback="opacity"
        style={styles.row}
        onPress={() => SUBJECT_OPENERS[subjectType](navigation, subjectId)}
      >
        {actor ? (
          <View>
            <UserAvatar user={actor} size={AVATAR_SIZE} />
            <View style={styles.categoryBadge}>
              <Icon name={CATEGORY_ICONS[category]} size={12} color="accent" />
            </View>
          </View>
        ) : (
          <IconTile icon={CATEGORY_ICONS[category]} size={AVATAR_SIZE} />
        )}
        <View style={styles.texts}>
          <Text variant={isRead ? 'body' : 'bodyMedium'}>{text}</Text>
          {detail !== '' && <Text variant="secondary">{detail}</Text>}
          <Text variant="caption" color={isRead ? 'textSecondary' : 'accent'}>
            {age}
          </Text>
        </View>
        {!isRead && <View style={styles.unreadDot} />}
      </Touchable>
    </RowFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  categoryBadge: {
    position: 'absolute',
    right: -6,
    bottom: -8,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1, gap: 3 },
  unreadDot: {
    alignSelf: 'center',
    width: 9,
    height: 9,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
