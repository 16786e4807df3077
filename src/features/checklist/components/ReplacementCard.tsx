import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconTile, ListGroup, ListRow, Text, useIsCompact } from '@/components/ui';
import { formatItemSuffix, isAgeUnknown, useInventory } from '@/features/gear';
import { GEAR_CONDITION_LABELS } from '@/lib/labels';
import { markEstimate, useWeightFormatter } from '@/lib/weight';
import { spacing } from '@/theme';

import { useChecklistActions } from '../ChecklistActions';
import type { ChecklistPlan, PlannedEntry } from '../plan';
import { findReplacements } from '../replacements';

interface ReplacementCardProps {
  plan: ChecklistPlan;
  entry: PlannedEntry;
  /** The card's first row. */
  children?: ReactNode;
  onReplace: () => void;
}

/** The items without a warning that can replace an entry that has one. */
export function ReplacementCard({
  plan,
  entry,
  children,
  onReplace,
}: ReplacementCardProps): ReactElement {
  const { formatWeight } = useWeightFormatter();
  const isCompact = useIsCompact();
  const actions = useChecklistActions(plan);
  const { items: replacements, emptyMessage } = findReplacements(
    entry.item,
    plan,
    useInventory().data?.items ?? [],
  );
  return (
    <ListGroup>
      {children}
      {replacements.map((item) => (
        <ListRow
          key={item.id}
          title={item.name}
          titleSuffix={formatItemSuffix(item, 1)}
          subtitle={[
            item.condition !== 'good' && GEAR_CONDITION_LABELS[item.condition],
            isAgeUnknown(item) && 'Age unknown',
            markEstimate(formatWeight(item.weightG), item.isWeightEstimated),
          ]
            .filter(Boolean)
            .join(' · ')}
          leading={!isCompact && <IconTile icon="swap-horizontal" tone="success" />}
          action={
            <Button
              label="Replace"
              accessibilityLabel={`Replace with ${item.name}`}
              size="small"
              onPress={() => {
                actions.replaceEntry(entry, item);
                onReplace();
              }}
            />
          }
        />
      ))}
      {replacements.length === 0 && (
        <Text variant="secondary" style={styles.note}>
          {emptyMessage}
        </Text>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 14, paddingVertical: spacing.md } });
