import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconTile, ListGroup, ListRow, Text } from '@/components/ui';
import { GearIcon, GearWarningBadge, useInventory, type GearWarning } from '@/features/gear';
import { useWeightFormatter } from '@/lib/weight';
import { spacing } from '@/theme';

import { useChecklistActions } from '../ChecklistActions';
import type { ChecklistPlan, PlannedEntry } from '../plan';
import { listReplacements } from '../suggestions';

interface WarningCardProps {
  plan: ChecklistPlan;
  entry: PlannedEntry;
  warning: GearWarning;
  /** Called once the entry is replaced or removed. */
  onResolve: () => void;
}

/** One of the user's entries with its warning, and the sound items that can replace it. */
export function WarningCard({ plan, entry, warning, onResolve }: WarningCardProps): ReactElement {
  const { formatWeight } = useWeightFormatter();
  const actions = useChecklistActions(plan);
  const replacements = listReplacements(entry.item, plan, useInventory().data?.items ?? []);
  const { name, gearType, category } = entry.item;
  return (
    <ListGroup>
      <ListRow
        title={name}
        subtitle={<GearWarningBadge warning={warning} />}
        leading={<GearIcon gearType={gearType} category={category} />}
        action={
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${name}`}
            variant="text"
            size="small"
            onPress={() => {
              actions.removeEntry(entry);
              onResolve();
            }}
          />
        }
      />
      {replacements.map((item) => (
        <ListRow
          key={item.id}
          title={item.name}
          subtitle={`In good order · ${formatWeight(item.weightG)}`}
          leading={<IconTile icon="swap-horizontal" tone="success" />}
          action={
            <Button
              label="Replace"
              accessibilityLabel={`Replace with ${item.name}`}
              size="small"
              onPress={() => {
                actions.replaceEntry(entry, item);
                onResolve();
              }}
            />
          }
        />
      ))}
      {replacements.length === 0 && (
        <Text variant="secondary" style={styles.note}>
          Your gear has no spare of this type in good order.
        </Text>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 14, paddingVertical: spacing.md } });
