import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, GroupLabel, ListGroup, ListRow, Sheet, StatColumn, Text } from '@/components/ui';
import { GearIcon } from '@/features/gear';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';
import { formatNumber } from '@/lib/numbers';
import { formatCount } from '@/lib/text';
import { categoryColors, radius, spacing } from '@/theme';

import type { ChecklistPlan } from '../plan';
import { getEntryWeight, getHeaviestEntries, groupEntriesByCategory } from '../weights';
import { formatQuantity } from '../formatters';

const HEAVIEST_ENTRY_COUNT = 5;

interface BreakdownSheetProps {
  plan: ChecklistPlan;
  isOpen: boolean;
  onClose: () => void;
}

function formatGrams(weightG: number): string {
  return `${formatNumber(weightG)} g`;
}

/** Shows the stored whole grams, which the rest of the screen rounds. */
export function BreakdownSheet({ plan, isOpen, onClose }: BreakdownSheetProps): ReactElement {
  const subtitle = `${formatGrams(plan.weights.totalG)} in ${formatCount(plan.entries.length, 'item')}`;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      size="large"
      title="Where the weight is"
      subtitle={subtitle}
    >
      <Breakdown plan={plan} />
    </Sheet>
  );
}

function Breakdown({ plan: { entries, weights } }: { plan: ChecklistPlan }): ReactElement {
  const groups = groupEntriesByCategory(entries).sort(
    (first, second) => second.weightG - first.weightG,
  );
  const heaviestEntries = getHeaviestEntries(entries, HEAVIEST_ENTRY_COUNT);
  const renderFigures = (weightG: number): ReactElement => (
    <View style={styles.figures}>
      <Text variant="figureSmall" color="textSecondary">
        {weights.totalG > 0 ? Math.round((weightG / weights.totalG) * 100) : 0}%
      </Text>
      <Text variant="figure" align="right" style={styles.grams}>
        {formatGrams(weightG)}
      </Text>
    </View>
  );
  return (
    <View>
      <Card style={styles.columns}>
        <StatColumn label="Base" value={formatGrams(weights.baseG)} />
        <StatColumn label="Wearing" value={formatGrams(weights.wornG)} />
        <StatColumn label="Consumable" value={formatGrams(weights.consumableG)} />
      </Card>
      <GroupLabel label="By category" />
      <ListGroup>
        {groups.map(({ category, weightG }) => (
          <ListRow
            key={category}
            title={GEAR_CATEGORY_LABELS[category]}
            leading={
              <View style={[styles.swatch, { backgroundColor: categoryColors[category] }]} />
            }
            trailing={renderFigures(weightG)}
          />
        ))}
      </ListGroup>
      {heaviestEntries.length > 0 && (
        <>
          <GroupLabel label="Heaviest items" />
          <ListGroup>
            {heaviestEntries.map((entry) => (
              <ListRow
                key={entry.gearItemId}
                title={entry.item.name}
                titleSuffix={formatQuantity(entry.quantity)}
                leading={<GearIcon gearType={entry.item.gearType} category={entry.item.category} />}
                trailing={renderFigures(getEntryWeight(entry))}
              />
            ))}
          </ListGroup>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  swatch: { width: 12, height: 12, borderRadius: radius.pill },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  grams: { minWidth: 68 },
});
