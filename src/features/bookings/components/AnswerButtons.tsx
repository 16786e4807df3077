import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui';

import type { BookingActions } from '../useBookingActions';

interface AnswerButtonsProps {
  actions: BookingActions;
  size?: 'large' | 'medium';
}

/** The guide's two answers to a request. */
export function AnswerButtons({ actions, size }: AnswerButtonsProps): ReactElement {
  return (
    <ButtonRow>
      <Button
        label="Decline"
        variant="neutral"
        size={size}
        isLoading={actions.pendingAction === 'decline'}
        onPress={() => actions.runAction('decline')}
      />
      <Button
        label="Accept"
        size={size}
        isLoading={actions.pendingAction === 'accept'}
        onPress={() => actions.runAction('accept')}
      />
    </ButtonRow>
  );
}
