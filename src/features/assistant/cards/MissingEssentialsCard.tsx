import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { Button, ListRow } from '@/components/ui';
import {
  formatOutingTitle,
  getEssentialId,
  useChecklistActions,
  useSuggestions,
  type ChecklistPlan,
  type Suggestion,
} from '@/features/checklist';
import { formatItemSuffix, GearIcon, getGearType, useInventory } from '@/features/gear';
import { formatCount } from '@/lib/text';

import { CardFrame } from './CardFrame';
import { OpenChecklistButton } from './OpenChecklistButton';

export function MissingEssentialsCard({ plan }: { plan: ChecklistPlan }): ReactElement {
  const actions = useChecklistActions(plan);
  const inventory = useInventory();
  const report = useSuggestions(plan);
  return (
    <QueryBoundary isInline query={{ ...inventory, data: report }}>
      {({ suggestions, dismissedSuggestions, satisfiedCount, essentialCount }) => {
        const owned = suggestions.filter(({ item }) => item);
        const unowned = suggestions.filter(({ item }) => !item);
        const dismissedCount = dismissedSuggestions.length;
        return (
          <CardFrame
            title="Missing essentials"
            subtitle={formatOutingTitle(plan.outing)}
            summary={
              `${satisfiedCount} of ${essentialCount} essentials are covered.` +
              (dismissedCount > 0 ? ` You dismissed ${dismissedCount}.` : '')
            }
            rows={[...owned, ...unowned].map((suggestion) => (
              <SuggestionRow key={getEssentialId(suggestion.essential)} suggestion={suggestion} />
            ))}
          >
            {owned.length > 0 && (
              <Button
                label={`Add ${owned.length} to checklist`}
                accessibilityLabel={`Add to checklist: ${formatCount(owned.length, 'item')} from your gear`}
                size="medium"
                onPress={() => actions.acceptAllSuggestions(owned)}
              />
            )}
            <OpenChecklistButton outingId={plan.outing.id} />
          </CardFrame>
        );
      }}
    </QueryBoundary>
  );
}

function SuggestionRow({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { essential, item, quantity, isTypeOwned } = suggestion;
  const gearType = getGearType(getEssentialId(essential));
  const unownedText = isTypeOwned ? 'None to spare in good order' : 'Not in your gear';
  return (
    <ListRow
      title={(item ?? gearType).name}
      titleSuffix={formatItemSuffix(item ?? {}, quantity)}
      subtitle={item ? 'In your gear' : unownedText}
      leading={<GearIcon gearType={gearType.id} category={gearType.category} />}
    />
  );
}
