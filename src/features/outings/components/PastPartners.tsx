import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { UserAvatar } from '@/components/shared';
import { Badge, Button, GroupLabel, ListGroup, ListRow, Notice, Text } from '@/components/ui';
import { LEVEL_LABELS } from '@/lib/labels';
import { useWriteQueue } from '@/sync';
import { spacing } from '@/theme';

import { pastPartnersQuery } from '../api';
import { isFull } from '../party';
import type { Outing, PublicUser } from '../types';
import { setParticipationWrite } from '../writes';

/** The climbers whom the organizer can invite by name. It shows nothing until there are any. */
export function PastPartners({ outing }: { outing: Outing }): ReactElement | null {
  const queue = useWriteQueue();
  const { id, summit, participants, joinRequests, invitees = [] } = outing;
  const invitation = useMutation({
    mutationFn: (user: PublicUser) =>
      queue.submit(setParticipationWrite, { id, summit, user, status: 'invited' }),
  });
  const hiddenIds = [...participants, ...joinRequests].map((user) => user.id);
  const partners = useQuery(pastPartnersQuery).data?.filter((user) => !hiddenIds.includes(user.id));
  if (!partners?.length) return null;

  function renderAction(user: PublicUser): ReactElement {
    if (invitees.some((invitee) => invitee.id === user.id)) {
      return <Badge label="Invited" tone="success" icon="checkmark" style={styles.badge} />;
    }
    return (
      <Button
        label="Invite"
        accessibilityLabel={`Invite ${user.displayName}`}
        variant="secondary"
        size="small"
        disabled={isFull(outing)}
        onPress={() => invitation.mutate(user)}
      />
    );
  }

  return (
    <View style={styles.section}>
      <View>
        <GroupLabel label="Past partners" style={styles.label} />
        <Text variant="secondary" style={styles.hint}>
          {isFull(outing)
            ? 'Every seat is taken. Edit the outing to add one.'
            : 'Someone you invite by name joins without asking.'}
        </Text>
      </View>
      {invitation.error && <Notice tone="danger" message={getErrorMessage(invitation.error)} />}
      <ListGroup>
        {partners.map((user) => (
          <ListRow
            key={user.id}
            title={user.displayName}
            subtitle={LEVEL_LABELS[user.level]}
            leading={<UserAvatar user={user} />}
            action={renderAction(user)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  label: { paddingTop: spacing.xs },
  hint: { paddingHorizontal: spacing.xs, marginTop: -spacing.xs },
  badge: { alignSelf: 'center' },
});
