import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui';
import { formatCount } from '@/lib/text';

import type { ChecklistPlan } from '../plan';
import type { OpenSheet } from '../types';
import { useSuggestions } from '../useSuggestions';

interface PackActionBarProps {
  plan: ChecklistPlan;
  openSheet: OpenSheet;
}

export function PackActionBar({ plan, openSheet }: PackActionBarProps): ReactElement {
  const suggestionCount = useSuggestions(plan)?.suggestions.length ?? 0;
  return (
    <ButtonRow>
      <Button
        label={suggestionCount > 0 ? formatCount(suggestionCount, 'suggestion') : 'Essentials'}
        variant="secondary"
        onPress={() => openSheet({ name: 'suggestions' })}
      />
      <Button label="Add gear" icon="add" onPress={() => openSheet({ name: 'picker' })} />
    </ButtonRow>
  );
}
