import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ButtonRow, Text, useIsCompact } from '@/components/ui';

import { isFull } from '../party';
import type { OutingPhase } from '../schedule';
import type { Outing } from '../types';
import type { OutingActions } from '../useOutingActions';

interface OutingFooterProps {
  outing: Outing;
  phase: OutingPhase;
  isOrganizer: boolean;
  actions: OutingActions;
  onInvite: () => void;
}

/** The main actions of Outing detail, which depend on the user's part in the outing. */
export function OutingFooter(props: OutingFooterProps): ReactElement {
  const navigation = useNavigation();
  const { outing, phase, actions } = props;
  if (outing.participationStatus === 'accepted') return <ParticipantButtons {...props} />;
  if (phase !== 'upcoming' || outing.participationStatus === 'declined') {
    return (
      <Button
        label="Plan your own outing here"
        variant="secondary"
        onPress={() => navigation.navigate('OutingEditor', { summitId: outing.summitId })}
      />
    );
  }
  if (outing.participationStatus === 'requested' && !actions.isBusy) {
    return (
      <>
        <Text variant="secondary" align="center" aria-live="polite">
          {outing.pendingWrite
            ? 'Your request goes out once you’re online.'
            : 'Request sent. You’ll be told when the organizer answers.'}
        </Text>
        <Button label="Withdraw request" variant="neutral" onPress={actions.leave} />
      </>
    );
  }
  return <JoinButtons {...props} />;
}

/** Join stays on a full outing, subdued, because a seat may have been freed since it was loaded. */
function JoinButtons({ outing, actions }: OutingFooterProps): ReactElement {
  const isInvited = outing.participationStatus === 'invited';
  const isQueued = isInvited && outing.pendingWrite !== undefined && !actions.isBusy;
  const note =
    (isQueued && 'You join once you’re online, if a seat is still free.') ||
    (isFull(outing) && !actions.errorMessage && 'Every seat is taken.') ||
    (isInvited && `${outing.organizer?.displayName ?? 'The organizer'} invited you.`);
  return (
    <>
      {note && (
        <Text variant="secondary" align="center" aria-live="polite">
          {note}
        </Text>
      )}
      <ButtonRow>
        {isInvited && <Button label="Can’t come" variant="neutral" onPress={actions.leave} />}
        <Button
          label="Join"
          variant={isFull(outing) ? 'neutral' : 'primary'}
          disabled={isQueued}
          isLoading={actions.isBusy}
          onPress={actions.join}
        />
      </ButtonRow>
    </>
  );
}

function ParticipantButtons({
  outing,
  phase,
  isOrganizer,
  actions,
  onInvite,
}: OutingFooterProps): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const isPlanned = outing.status === 'planned';
  const canComplete = isOrganizer && isPlanned && phase !== 'upcoming';
  const canInvite = isOrganizer && phase === 'upcoming';
  const isInvitePrimary = canInvite && outing.participantCount === 1 && outing.maxParticipants > 1;
  const isChatPrimary = !isInvitePrimary && !canComplete && phase !== 'completed';
  return (
    <ButtonRow>
      {canInvite && (
        <Button
          label="Invite"
          variant={isInvitePrimary ? 'primary' : 'secondary'}
          onPress={onInvite}
        />
      )}
      {isPlanned && phase !== 'ended' && !isOrganizer && (
        <Button label="Leave" variant="neutral" onPress={actions.leave} />
      )}
      <Button
        label="Group chat"
        icon={isChatPrimary && !isCompact ? 'chatbubbles' : undefined}
        variant={isChatPrimary ? 'primary' : 'secondary'}
        disabled={outing.pendingWrite === 'create'}
        onPress={() => navigation.navigate('Thread', { outingId: outing.id })}
      />
      {canComplete && (
        <Button
          label="Mark completed"
          onPress={() => navigation.navigate('OutingResult', { outingId: outing.id })}
        />
      )}
      {phase === 'completed' && (
        <Button
          label="Share this climb"
          onPress={() =>
            navigation.navigate('Composer', { outingId: outing.id, summitId: outing.summitId })
          }
        />
      )}
    </ButtonRow>
  );
}
