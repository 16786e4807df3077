import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/components/shared';
import {
  Button,
  GroupLabel,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  useIsCompact,
} from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { LEVEL_LABELS } from '@/lib/labels';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme';

import type { OutingPhase } from '../schedule';
import type { Outing, PublicUser } from '../types';
import type { OutingActions } from '../useOutingActions';
import { formatOccupancy } from '../formatters';

interface ParticipantListProps {
  outing: Outing;
  phase: OutingPhase;
  actions: OutingActions;
}

/** The party and, for its organizer, the requests to join it. */
export function ParticipantList({ outing, phase, actions }: ParticipantListProps): ReactElement {
  const { id: userId } = useCurrentUser();
  const canRemove = outing.organizer?.id === userId && outing.status === 'planned';
  const unnamedCount = outing.participantCount - outing.participants.length;
  return (
    <View>
      <GroupLabel label="Participants" trailing={formatOccupancy(outing)} />
      <ListGroup>
        {outing.participants.map((user) => (
          <ClimberRow
            key={user.id}
            user={user}
            title={user.id === userId ? 'You' : user.displayName}
            role={user.id === outing.organizer?.id ? 'Organizer' : undefined}
            action={
              canRemove &&
              user.id !== userId && (
                <IconButton
                  icon="person-remove-outline"
                  label={`Remove ${user.displayName}`}
                  variant="plain"
                  color="textSecondary"
                  onPress={() => actions.remove(user)}
                />
              )
            }
          />
        ))}
        {unnamedCount > 0 && (
          <ListRow
            title={formatCount(unnamedCount, 'former member')}
            titleColor="textSecondary"
            leading={<IconTile icon="person-outline" size={36} />}
          />
        )}
        {phase === 'upcoming' &&
          outing.joinRequests.map((user) => (
            <RequestRow key={user.id} user={user} actions={actions} />
          ))}
      </ListGroup>
    </View>
  );
}

interface ClimberRowProps {
  user: PublicUser;
  title: string;
  role: string | undefined;
  action: ReactNode;
}

function ClimberRow({ user, title, role, action }: ClimberRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      subtitle={[role, LEVEL_LABELS[user.level]].filter(Boolean).join(' · ')}
      leading={<UserAvatar user={user} />}
      action={action}
      onPress={() => navigation.navigate('Climber', { userId: user.id })}
    />
  );
}

function RequestRow({ user, actions }: { user: PublicUser; actions: OutingActions }): ReactElement {
  const isInline = !useIsCompact();
  const buttons = (
    <>
      <Button
        label="Decline"
        accessibilityLabel={`Decline ${user.displayName}`}
        variant="text"
        size="small"
        onPress={() => actions.decline(user)}
      />
      <Button
        label="Accept"
        accessibilityLabel={`Accept ${user.displayName}`}
        size="small"
        onPress={() => actions.accept(user)}
      />
    </>
  );
  return (
    <>
      <ClimberRow
        user={user}
        title={user.displayName}
        role="Asks to join"
        action={isInline && buttons}
      />
      {!isInline && <View style={styles.buttons}>{buttons}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
});
