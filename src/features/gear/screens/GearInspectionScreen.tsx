import { useState, type ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { Button, EmptyState, Screen, showToast, StackHeader } from '@/components/ui';
import { ReminderPrompt } from '@/features/reminders';
import type { RootScreenProps } from '@/navigation/types';
import { getRowId } from '@/sync';

import type { Inventory } from '../applyGearWrites';
import { MissingItem } from '../components/MissingItem';
import { listItemsToInspect } from '../inspection/inspectionOrder';
import { InspectionStep, type InspectionResult } from '../inspection/InspectionStep';
import { GEAR_EVENT_LABELS } from '../labels';
import { useInventory } from '../useInventory';

type StepOutcome = InspectionResult | 'skipped';

const OUTCOME_WORDS: [StepOutcome, string][] = [
  ['inspection_passed', 'passed'],
  ['inspection_failed', 'to retire'],
  ['skipped', 'not inspected'],
];

/** Inspects the item of `itemId`, or without one every load-bearing item in turn. */
export function GearInspectionScreen({
  route,
  navigation,
}: RootScreenProps<'GearInspection'>): ReactElement {
  const inventory = useInventory();
  const itemId = route.params?.itemId;
  const item = itemId === undefined ? undefined : inventory.data?.itemsById.get(itemId);
  const goBack = (): void => navigation.goBack();

  function finishItem(result: InspectionResult): void {
    goBack();
    showToast({ message: GEAR_EVENT_LABELS[result] });
  }

  if (item) return <InspectionStep item={item} onResult={finishItem} />;
  if (inventory.data && itemId === undefined) {
    return <FullInspection inventory={inventory.data} onDone={goBack} />;
  }
  return (
    <Screen header={<StackHeader title="Inspect" />}>
      <QueryBoundary query={inventory}>{() => <MissingItem />}</QueryBoundary>
    </Screen>
  );
}

/** Returns "9 passed, 1 to retire, 2 not inspected". */
function describeOutcomes(outcomes: StepOutcome[]): string {
  return OUTCOME_WORDS.flatMap(([outcome, word]) => {
    const count = outcomes.filter((other) => other === outcome).length;
    return count > 0 ? `${count} ${word}` : [];
  }).join(', ');
}

interface FullInspectionProps {
  inventory: Inventory;
  onDone: () => void;
}

function FullInspection({ inventory, onDone }: FullInspectionProps): ReactElement {
  // The order is fixed at the start, because each result would change it.
  const [itemIds] = useState(() => listItemsToInspect(inventory.items).map(getRowId));
  const [outcomesById, setOutcomesById] = useState<Record<string, StepOutcome>>({});
  const items = itemIds.flatMap((id) => inventory.itemsById.get(id) ?? []);
  const index = items.findIndex(({ id }) => !(id in outcomesById));
  const item = items[index];

  if (item) {
    const recordOutcome = (outcome: StepOutcome): void =>
      setOutcomesById((outcomes) => ({ ...outcomes, [item.id]: outcome }));
    return (
      <InspectionStep
        key={item.id}
        item={item}
        progressText={`${index + 1} of ${items.length}`}
        onSkip={() => recordOutcome('skipped')}
        onResult={recordOutcome}
      />
    );
  }
  const isEmpty = items.length === 0;
  return (
    <Screen
      header={<StackHeader title="Inspect" />}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <EmptyState
        title={isEmpty ? 'Nothing to inspect' : 'That was the last one'}
        message={
          isEmpty
            ? 'Ropes, harnesses, helmets and hardware appear here once they are in your gear.'
            : `${describeOutcomes(Object.values(outcomesById))}.`
        }
        actions={!isEmpty && <ReminderPrompt kind="inspection" />}
      />
    </Screen>
  );
}
