import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, GroupLabel, ListGroup, ListRow, showToast, useIsCompact } from '@/components/ui';
import { GearIcon, getGearType, useInventory } from '@/features/gear';

import { useChecklistActions } from '../ChecklistActions';
import { getEssentialId } from '../essentials';
import type { ChecklistPlan } from '../plan';
import { listMissingTeamGear, type Suggestion } from '../suggestions';
import type { Acquisition } from '../types';
import { AcquisitionMenu } from './AcquisitionMenu';

/** "Nobody is bringing": the team essentials for which no item without a warning is listed. */
export function MissingTeamGear({ plan }: { plan: ChecklistPlan }): ReactElement | null {
  const [unownedGap, setUnownedGap] = useState<Suggestion>();
  const actions = useChecklistActions(plan);
  const inventory = useInventory().data;
  const isCompact = useIsCompact();
  const gaps = useMemo(
    () => (inventory ? listMissingTeamGear(plan, inventory.items) : []),
    [plan, inventory],
  );
  if (gaps.length === 0) return null;

  function addMissingTeamItem(gap: Suggestion, acquisition?: Acquisition): void {
    const { name } = getGearType(getEssentialId(gap.essential));
    actions.acceptSuggestions([gap], acquisition);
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
              leading={!isCompact && <GearIcon gearType={id} category={category} />}
              action={
                <Button
                  label="I’ll bring it"
                  accessibilityLabel={`I’ll bring it: ${name}`}
                  variant="secondary"
                  size="small"
                  onPress={() => (gap.item ? addMissingTeamItem(gap) : setUnownedGap(gap))}
                />
              }
            />
          );
        })}
      </ListGroup>
      <AcquisitionMenu
        hasOwnedOption
        suggestion={unownedGap}
        onSelect={addMissingTeamItem}
        onClose={() => setUnownedGap(undefined)}
      />
    </View>
  );
}
