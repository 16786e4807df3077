import type { ReactElement } from 'react';

import { ListGroup, Notice, Sheet } from '@/components/ui';
import { TeamEntryRow } from '@/features/teamGear';

import type { ChecklistPlan } from '../plan';
import { describeOwnership } from '../wording';
import { WarningCard } from './WarningCard';

interface WarningsSheetProps {
  plan: ChecklistPlan;
  isOpen: boolean;
  onClose: () => void;
}

export function WarningsSheet({ plan, isOpen, onClose }: WarningsSheetProps): ReactElement {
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
            <WarningCard
              key={entry.gearItemId}
              plan={plan}
              entry={entry}
              warning={entry.warning}
              onResolve={closeIfLast}
            />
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
