import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { useKits } from '@/features/kits';
import { usePastOutings, useUpcomingOutings } from '@/features/outings';
import { spacing } from '@/theme';

import type { ChecklistPlan } from '../plan';
import type { OpenSheet } from '../types';
import { CarriedForOthers } from './CarriedForOthers';
import { WarningBanner } from './WarningBanner';

interface EmptyChecklistProps {
  plan: ChecklistPlan;
  openSheet: OpenSheet;
}

export function EmptyChecklist({ plan, openSheet }: EmptyChecklistProps): ReactElement {
  const hasKits = Boolean(useKits().data?.length);
  const outings = [...(useUpcomingOutings().data ?? []), ...(usePastOutings().data ?? [])];
  const hasOtherOutings = outings.some(({ id }) => id !== plan.outing.id);

  if (plan.isReadOnly) {
    return (
      <EmptyState
        title="Nothing was listed"
        message={`This outing was ${plan.outing.status} without a checklist.`}
      />
    );
  }
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <WarningBanner plan={plan} openSheet={openSheet} />
      <EmptyState
        isInline
        title="What goes in your pack?"
        message={`List your gear for ${plan.outing.summit.name} to see its weight and catch anything out of date.`}
        style={styles.emptyState}
        actions={
          <>
            <Button
              label="Start with the essentials"
              variant="secondary"
              size="medium"
              onPress={() => openSheet({ name: 'suggestions' })}
            />
            {hasKits && (
              <Button
                label="Add a kit"
                variant="neutral"
                size="medium"
                onPress={() => openSheet({ name: 'kit' })}
              />
            )}
            {hasOtherOutings && (
              <Button
                label="Copy from another outing"

                variant="neutral"
                size="medium"
                onPress={() => openSheet({ name: 'copy' })}
              />
            )}
          </>
        }
      />
      <CarriedForOthers plan={plan} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  emptyState: { flexGrow: 1, justifyContent: 'center' },
});
