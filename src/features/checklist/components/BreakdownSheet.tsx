import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  GroupLabel,
  ListGroup,
  ListRow,
  Sheet,
  StackedBar,
  StatColumn,
  Text,
} from '@/components/ui';
import { GearIcon } from '@/features/gear';
import { formatCount } from '@/lib/text';
import { useWeightFormatter } from '@/lib/weight';
import { radius, spacing, weightGroupColors } from '@/theme';

import { listWeightShares, WEIGHT_GROUP_LABELS } from '../breakdown';
import { formatQuantity, formatUnweighedCount } from '../formatters';
import { getCarrierId, getOwnLoad, isOwnLoadEstimated, type ChecklistPlan } from '../plan';
import {
  getEntryWeight,
  getHeaviestEntries,
  hasEstimatedEntry,
  summarizeWeights,
} from '../weights';

const HEAVIEST_ENTRY_COUNT = 5;

interface BreakdownSheetProps {
  plan: ChecklistPlan;
  isOpen: boolean;
  onClose: () => void;
}

export function BreakdownSheet({ plan, isOpen, onClose }: BreakdownSheetProps): ReactElement {
  const { formatWeight } = useWeightFormatter();
  const subtitle = `${formatWeight(plan.weights.totalG, plan.weights.isEstimated)} in ${formatCount(plan.entries.length, 'item')}`;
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

function Breakdown({ plan }: { plan: ChecklistPlan }): ReactElement {
  const { formatWeight } = useWeightFormatter();
  const { entries, weights } = plan;
  const shares = listWeightShares(entries);
  const heaviestEntries = getHeaviestEntries(entries, HEAVIEST_ENTRY_COUNT);
  const estimates = entries.filter((entry) => entry.item.isWeightEstimated);
  const estimateCount = estimates.length;
  const estimatedWeights = summarizeWeights(estimates);
  const renderFigures = (weightG: number, isEstimated = false): ReactElement => (
    <View style={styles.figures}>
      <Text variant="figureSmall" color="textSecondary">
        {weights.totalG > 0 ? Math.round((weightG / weights.totalG) * 100) : 0}%
      </Text>
      <Text variant="figure" align="right" style={styles.weight}>
        {formatWeight(weightG, isEstimated)}
      </Text>
    </View>
  );
  return (
    <View>
      <Card style={styles.summary}>
        <View style={styles.columns}>
          <StatColumn
            label="Base"
            value={formatWeight(weights.baseG, estimatedWeights.baseG > 0)}
          />
          <StatColumn
            label="Wearing"
            value={formatWeight(weights.wornG, estimatedWeights.wornG > 0)}
          />
          <StatColumn
            label="Consumable"
            value={formatWeight(weights.consumableG, estimatedWeights.consumableG > 0)}
          />
        </View>
        <StackedBar
          label={shares
            .map(({ group, weightG }) => `${WEIGHT_GROUP_LABELS[group]} ${formatWeight(weightG)}`)
            .join(', ')}
          segments={shares.map(({ group, weightG }) => ({
            key: group,
            value: weightG,
            color: weightGroupColors[group],
          }))}
        />
        {weights.unweighedCount > 0 && (
          <Text variant="secondary" color="warning">
            {formatUnweighedCount(weights.unweighedCount)}
          </Text>
        )}
        {estimateCount > 0 && (
          <Text variant="secondary">
            {formatCount(estimateCount, 'weight is an estimate', 'weights are estimates')}
          </Text>
        )}
      </Card>
      <LoadGroup plan={plan} />
      <GroupLabel label="By category" />
      <ListGroup>
        {shares.map(({ group, weightG, isEstimated }) => (
          <ListRow
            key={group}
            title={WEIGHT_GROUP_LABELS[group]}
            leading={
              <View style={[styles.swatch, { backgroundColor: weightGroupColors[group] }]} />
            }
            trailing={renderFigures(weightG, isEstimated)}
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
                trailing={renderFigures(getEntryWeight(entry), entry.item.isWeightEstimated)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </View>
  );
}

/** How team gear that changes hands turns the total into the load. */
function LoadGroup({ plan }: { plan: ChecklistPlan }): ReactElement | null {
  const { formatWeight } = useWeightFormatter();
  const { loadG, receivedG, handedOverG } = getOwnLoad(plan);
  if (receivedG === 0 && handedOverG === 0) return null;
  const received = plan.partnerEntries.filter((entry) => entry.carrierId === plan.userId);
  const handedOver = plan.entries.filter((entry) => getCarrierId(plan, entry) !== null);
  return (
    <>
      <GroupLabel
        label="My load on the climb"
        trailing={formatWeight(loadG, isOwnLoadEstimated(plan))}
      />
      <ListGroup>
        {receivedG > 0 && (
          <ListRow
            title="Carrying for others"
            trailing={`+${formatWeight(receivedG, hasEstimatedEntry(received))}`}
          />
        )}
        {handedOverG > 0 && (
          <ListRow
            title="Carried by others"
            trailing={`−${formatWeight(handedOverG, hasEstimatedEntry(handedOver))}`}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  swatch: { width: 12, height: 12, borderRadius: radius.pill },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  weight: { minWidth: 68 },
});
