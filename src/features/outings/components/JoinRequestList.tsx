import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, GroupLabel, ListGroup, Text, useIsCompact } from '@/components/ui';
import { spacing } from '@/theme';

import { isFull } from '../party';
import type { Outing, PublicUser } from '../types';
import type { OutingActions } from '../useOutingActions';
import { ClimberRow } from './ClimberRow';

interface JoinRequestListProps {
  outing: Outing;
  actions: OutingActions;
}

/** The requests that await the organizer's answer. */
export function JoinRequestList({ outing, actions }: JoinRequestListProps): ReactElement | null {
  if (outing.joinRequests.length === 0) return null;
  return (
    <View>
      <GroupLabel
        label="Asking to join"
        trailing={String(outing.joinRequests.length)}
        style={styles.label}
      />
      <ListGroup>
        {outing.joinRequests.map((user) => (
          <RequestRow key={user.id} user={user} outing={outing} actions={actions} />
        ))}
      </ListGroup>
      {isFull(outing) && (
        <Text variant="secondary" style={styles.hint}>
          Every seat is taken. To accept someone, edit the outing and add a seat.
        </Text>
      )}
    </View>
  );
}

function RequestRow({
  user,
  outing,
  actions,
}: JoinRequestListProps & { user: PublicUser }): ReactElement {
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
        disabled={isFull(outing)}
        onPress={() => actions.accept(user)}
      />
    </>
  );
  return (
    <>
      <ClimberRow user={user} action={isInline && buttons} />
      {!isInline && <View style={styles.buttons}>{buttons}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.xs },
  hint: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
});
