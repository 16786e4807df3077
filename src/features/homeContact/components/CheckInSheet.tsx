import type { ReactElement } from 'react';

import { showErrorToast } from '@/components/query';
import { MenuSheet, showToast } from '@/components/ui';
import type { Outing } from '@/features/outings';
import { useWriteQueue } from '@/sync';

import { checkInWrite } from '../writes';

interface CheckInSheetProps {
  outing: Outing;
  hasOwnAlarm: boolean;
  isOpen: boolean;
  onClose: () => void;
}

export function CheckInSheet({
  outing,
  hasOwnAlarm,
  isOpen,
  onClose,
}: CheckInSheetProps): ReactElement {
  const queue = useWriteQueue();
  const hasPartners = outing.participantCount > 1;

  async function submitCheckIn(coversParty: boolean): Promise<void> {
    const payload = {
      outingId: outing.id,
      summitName: outing.summit.name,
      coversParty,
      madeAt: new Date().toISOString(),
    };
    try {
      if ((await queue.submit(checkInWrite, payload)) === 'saved')
        showToast({ message: 'Checked in. Welcome back.' });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <MenuSheet
      title="Check in"
      subtitle={outing.summit.name}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        hasPartners && {
          label: 'Everyone is down',
          description: 'Ends the alarms of the whole party',
          icon: 'people-outline',
          onPress: (): Promise<void> => submitCheckIn(true),
        },
        hasOwnAlarm && {
          label: hasPartners ? 'Only I am down' : 'I’m down',
          description: 'Ends your alarm',
          icon: 'person-outline',
          onPress: (): Promise<void> => submitCheckIn(false),
        },
      ]}
    />
  );
}
