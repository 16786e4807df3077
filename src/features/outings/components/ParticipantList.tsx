import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '@/components/shared';
import { GroupLabel, IconButton, IconTile, ListGroup, ListRow } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { formatCount } from '@/lib/text';

import { formatOccupancy } from '../formatters';
import { canManageGuests, isFull } from '../party';
import type { OutingPhase } from '../schedule';
import type { Guest, Outing } from '../types';
import type { OutingActions } from '../useOutingActions';
import { ClimberRow } from './ClimberRow';
import { GuestSheet } from './GuestSheet';

interface ParticipantListProps {
  outing: Outing;
  phase: OutingPhase;
  actions: OutingActions;
}

function getRole(outing: Outing, userId: string): string | undefined {
  if (userId === outing.organizer?.id) return 'Organizer';
  return userId === outing.guideId ? 'Guide' : undefined;
}

/** The party and, for its organizer, the climbers who are invited to it. */
export function ParticipantList({ outing, phase, actions }: ParticipantListProps): ReactElement {
  const { id: userId } = useCurrentUser();
  const [guestSheet, setGuestSheet] = useState<{ guest?: Guest } | null>(null);
  const { participants, guests = [], guestCount = 0, invitees = [] } = outing;
  const canManage = canManageGuests(outing, userId);
  const formerMemberCount = outing.participantCount - participants.length - guestCount;
  return (
    <View>
      <GroupLabel label="Participants" trailing={formatOccupancy(outing)} />
      <ListGroup>
        {participants.map((user) => (
          <ClimberRow
            key={user.id}
            user={user}
            role={getRole(outing, user.id)}
            action={
              canManage &&
              user.id !== userId && (
                <RemoveButton
                  label={`Remove ${user.displayName}`}
                  onPress={() => actions.remove(user)}
                />
              )
            }
          />
        ))}
        {guests.map((guest) => (
          <ListRow
            key={guest.id}
            title={guest.name}
            subtitle="Guest"
            leading={<UserAvatar user={{ id: guest.id, displayName: guest.name }} />}
            action={
              canManage && (
                <RemoveButton
                  label={`Remove ${guest.name}`}
                  onPress={() => actions.removeGuest(guest)}
                />
              )
            }
            onPress={canManage ? (): void => setGuestSheet({ guest }) : undefined}
          />
        ))}
        {guestCount > guests.length && <UnnamedRow title={formatCount(guestCount, 'guest')} />}
        {formerMemberCount > 0 && (
          <UnnamedRow title={formatCount(formerMemberCount, 'former member')} />
        )}
        {phase === 'upcoming' &&
          invitees.map((user) => (
            <ClimberRow
              key={user.id}
              user={user}
              role="Invited"
              action={
                <RemoveButton
                  label={`Withdraw the invitation to ${user.displayName}`}
                  onPress={() => actions.withdrawInvitation(user)}
                />
              }
            />
          ))}
        {canManage && !isFull(outing) && (
          <ListRow
            title="Add a guest"
            titleColor="accent"
            subtitle="A partner without the app"
            leading={<IconTile icon="person-add-outline" tone="accent" size={36} />}
            onPress={() => setGuestSheet({})}
          />
        )}
      </ListGroup>
      <GuestSheet
        outing={outing}
        guest={outing.guests?.find(({ id }) => id === guestSheet?.guest?.id) ?? guestSheet?.guest}
        isOpen={guestSheet !== null}
        onClose={() => setGuestSheet(null)}
      />
    </View>
  );
}

function RemoveButton(props: { label: string; onPress: () => void }): ReactElement {
  return (
    <IconButton icon="person-remove-outline" variant="plain" color="textSecondary" {...props} />
  );
}

function UnnamedRow({ title }: { title: string }): ReactElement {
  return (
    <ListRow
      title={title}
      titleColor="textSecondary"
      leading={<IconTile icon="person-outline" size={36} />}
    />
  );
}
