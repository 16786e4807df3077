import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { showErrorToast } from '@/components/query';
import { Button, IconTile, ListGroup, ListRow, showToast, useConfirm } from '@/components/ui';
import { useWriteQueue } from '@/sync';

import type { Summit } from '../types';
import { removeSummitWrite, updateSummitWrite } from '../writes';

const PROPOSAL_TEXTS = {
  none: {
    title: 'Your own peak',
    subtitle: 'It is on your map only. Others can open it from an outing, post or booking of it.',
  },
  pending: {
    title: 'Proposed for the catalog',
    subtitle: 'A moderator will adopt it, or merge it with a summit that is already there.',
  },
  declined: {
    title: 'Not taken into the catalog',
    subtitle: 'It stays your own peak. Check its name and position before proposing it again.',
  },
};

/** Shows who sees the user's own peak, and proposes it for the catalog. */
export function PersonalSummitCard({ summit }: { summit: Summit }): ReactElement {
  const queue = useWriteQueue();
  const confirm = useConfirm();
  const { id, name, proposalStatus } = summit;
  const isProposed = proposalStatus === 'pending';

  async function toggleProposal(): Promise<void> {
    const isConfirmed = await confirm(
      isProposed
        ? {
            title: 'Withdraw your proposal?',
            message: `${name} stays your own peak.`,
            confirmLabel: 'Withdraw proposal',
          }
        : {
            title: `Propose ${name} for the catalog?`,
            message:
              'If a moderator adopts it, every climber can find it, and only moderators can change it.',
            confirmLabel: 'Send proposal',
          },
    );
    if (!isConfirmed) return;
    const changes = { isProposed: !isProposed };
    await queue.submit(updateSummitWrite, { id, name, changes }).catch(showErrorToast);
  }

  return (
    <ListGroup>
      <ListRow
        {...PROPOSAL_TEXTS[proposalStatus ?? 'none']}
        leading={<IconTile icon={isProposed ? 'time-outline' : 'person-outline'} tone="accent" />}
      />
      <ListRow
        title={isProposed ? 'Withdraw the proposal' : 'Propose for the catalog'}
        titleColor="accent"
        hasChevron
        onPress={() => void toggleProposal()}
      />
    </ListGroup>
  );
}

/** Removes the user's own peak, and leaves its screen. */
export function RemovePersonalSummitButton({ summit }: { summit: Summit }): ReactElement {
  const navigation = useNavigation();
  const queue = useWriteQueue();
  const confirm = useConfirm();

  async function removeSummit(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${summit.name}?`,
      message: 'It leaves your map and searches. Outings, posts and bookings of it keep it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await queue.enqueue(removeSummitWrite, summit);
    navigation.goBack();
    showToast({ message: `${summit.name} removed` });
  }

  return (
    <Button
      label="Remove peak"
      variant="dangerSecondary"
      size="medium"
      onPress={() => removeSummit().catch(showErrorToast)}
    />
  );
}
