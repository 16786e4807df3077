import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, GroupLabel, ListGroup, ListRow, showToast, useConfirm } from '@/components/ui';
import { GearIcon, getGearType, useInventory } from '@/features/gear';
import { useWeightFormatter } from '@/lib/weight';

import { useChecklistActions } from '../ChecklistActions';
import { getEssentialId } from '../essentials';
import type { ChecklistPlan } from '../plan';
import { listMissingTeamGear, type Suggestion } from '../suggestions';

/** "Nobody is bringing": the team essentials for which no item without a warning is listed. */
export function MissingTeamGear({ plan }: { plan: ChecklistPlan }): ReactElement | null {
  const { formatWeight } = useWeightFormatter();
  const confirm = useConfirm();
  const actions = useChecklistActions(plan);
  const inventory = useInventory().data;
  const gaps = useMemo(
    () => (inventory ? listMissingTeamGear(plan, inventory.items) : []),
    [plan, inventory],
  );
  if (gaps.length === 0) return null;

  async function addMissingTeamItem(gap: Suggestion): Promise<void> {
    const { name, weightG } = getGearType(getEssentialId(gap.essential));
    const isConfirmed =
      gap.item !== undefined ||
      (await confirm({
        title: `Add ${name} to your gear?`,
        message: `You have none to spare in good order. It is added with a typical weight of ${formatWeight(weightG)}, which you can correct later.`,
        confirmLabel: 'Add and bring it',
      }));
    if (!isConfirmed) return;
    actions.acceptSuggestions([gap]);
    showToast({ message: `You’re bringing ${gap.item?.name ?? name}` });
  }

  return (
    <View>
      <GroupLabel label="Nobody is bringing" />
      <ListGroup>
        {gaps.map((gap) => {
          const { id, name, category } = getGearType(getEssentialId(gap.essential));
          const { reason } = gap.essential;
          return (
            <ListRow
              key={id}
              title={name}
              subtitle={
                gap.coveredQuantity > 0 ? `${reason}, ${gap.coveredQuantity} so far` : reason
              }
              leading={<GearIcon gearType={id} category={category} />}
              action={
                <Button
                  label="I’ll bring it"
                  accessibilityLabel={`I’ll bring it: ${name}`}
                  variant="secondary"
                  size="small"
                  onPress={() => addMissingTeamItem(gap)}
                />
              }
            />
          );
        })}
      </ListGroup>
    </View>
  );
}
