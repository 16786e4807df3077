import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupLabel, ListGroup } from '@/components/ui';
import { TeamEntryRow } from '@/features/teamGear';

import type { ChecklistPlan } from '../plan';
import { useEntryWeightFormatter } from '../useEntryWeightFormatter';
import { describeOwnership } from '../formatters';

/** The partners' items that the user carries. Their owners bring and tick them. */
export const CarriedForOthers = memo(function CarriedForOthers({
  plan,
}: {
  plan: ChecklistPlan;
}): ReactElement | null {
  const formatEntryWeight = useEntryWeightFormatter();
  const entries = plan.partnerEntries.filter((entry) => entry.carrierId === plan.userId);
  if (entries.length === 0) return null;
  return (
    <View>
      <GroupLabel
        label="Carrying for others"
        trailing={formatEntryWeight(entries)}
        style={styles.label}
      />
      <ListGroup>
        {entries.map((entry) => (
          <TeamEntryRow
            key={entry.gearItemId}
            entry={entry}
            description={describeOwnership(plan, entry)}
            warning={entry.warning}
          />
        ))}
      </ListGroup>
    </View>
  );
});

const styles = StyleSheet.create({ label: { paddingTop: 6 } });
