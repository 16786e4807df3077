import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ListGroup, ListRow, Notice, Sheet, useIsCompact } from '@/components/ui';
import { GearIcon, GearWarningBadge } from '@/features/gear';
import { TeamEntryRow } from '@/features/teamGear';

import { useChecklistActions } from '../ChecklistActions';
import type { ChecklistPlan } from '../plan';
import { describeOwnership } from '../formatters';
import { ReplacementCard } from './ReplacementCard';

interface WarningsSheetProps {
  plan: ChecklistPlan;
  isOpen: boolean;
  onClose: () => void;
}

export function WarningsSheet({ plan, isOpen, onClose }: WarningsSheetProps): ReactElement {
  const navigation = useNavigation();
  const actions = useChecklistActions(plan);
  const isCompact = useIsCompact();
  const partnerEntries = plan.partnerEntries.filter((entry) => entry.warning);

  function closeIfLast(): void {
    if (plan.warnings.length === 1) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Needs attention"
      subtitle="Don’t trust your safety to this gear."
    >
      {plan.entries.map(
        (entry) =>
          entry.warning && (
            <ReplacementCard
              key={entry.gearItemId}
              plan={plan}
              entry={entry}
              onReplace={closeIfLast}
            >
              <ListRow
                title={entry.item.name}
                subtitle={<GearWarningBadge warning={entry.warning} />}
                leading={
                  !isCompact && (
                    <GearIcon gearType={entry.item.gearType} category={entry.item.category} />
                  )
                }
                label={`${entry.item.name}, ${entry.warning.label}`}
                onPress={() => {
                  onClose();
                  navigation.navigate('GearItem', { itemId: entry.gearItemId });
                }}
                action={
                  <Button
                    label="Remove"
                    accessibilityLabel={`Remove ${entry.item.name}`}
                    variant="text"
                    size="small"
                    onPress={() => {
                      actions.removeEntry(entry);
                      closeIfLast();
                    }}
                  />
                }
              />
            </ReplacementCard>
          ),
      )}
      {partnerEntries.length > 0 && (
        <>
          <ListGroup>
            {partnerEntries.map((entry) => (
              <TeamEntryRow
                key={entry.gearItemId}
                entry={entry}
                description={describeOwnership(plan, entry)}
                warning={entry.warning}
              />
            ))}
          </ListGroup>
          <Notice
            tone="neutral"
            message="Only its owner can take a partner’s gear off the list. Let them know."
          />
        </>
      )}
      {plan.warnings.length === 0 && <Notice tone="success" title="Everything is in good order" />}
    </Sheet>
  );
}
