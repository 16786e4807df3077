import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useChecklist } from '@/features/checklist';
import { useInventory } from '@/features/gear';
import type { Outing } from '@/features/outings';
import type { RootScreenProps } from '@/navigation/types';

import { DebriefForm } from '../components/DebriefForm';
import { OutingBoundary } from '../components/OutingBoundary';

export function DebriefScreen({ navigation, route }: RootScreenProps<'Debrief'>): ReactElement {
  return (
    <OutingBoundary outingId={route.params.outingId} title="Gear debrief">
      {(outing, header) => (
        <Debrief outing={outing} header={header} onDone={() => navigation.goBack()} />
      )}
    </OutingBoundary>
  );
}

interface DebriefProps {
  outing: Outing;
  header: ReactElement;
  onDone: () => void;
}

function Debrief({ outing, header, onDone }: DebriefProps): ReactElement {
  const plan = useChecklist(outing);
  // Without the inventory, a fall could not be logged on its item.
  const inventory = useInventory();
  const isCompleted = outing.status === 'completed';
  if (isCompleted && inventory.data && plan.data?.entries.length) {
    return (
      <DebriefForm plan={plan.data} inventory={inventory.data} header={header} onDone={onDone} />
    );
  }
  return (
    <Screen header={header}>
      <QueryBoundary<unknown> query={inventory.data ? plan : inventory}>
        {() => (
          <EmptyState
            title="Nothing to go through"
            message={
              isCompleted
                ? 'You listed no gear for this outing.'
                : 'The debrief opens once the organizer marks the outing completed.'
            }
            actions={<Button label="Go back" onPress={onDone} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
