import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '@/components/query';
import { Badge, Card, Text } from '@/components/ui';
import { GearIcon, getGearWarning, type WarningDates } from '@/features/gear';
import { useToday } from '@/lib/clock';
import { formatCount } from '@/lib/text';
import { useWeightFormatter } from '@/lib/weight';
import { spacing } from '@/theme';

import type { KitSummary } from '../kitSummaries';

const MAX_ICON_COUNT = 6;

interface KitCardProps {
  kit: KitSummary;
  /** The dates of the outing that the kit is picked for. */
  warningDates?: WarningDates;
  onPress: () => void;
}

export function KitCard({ kit, warningDates, onPress }: KitCardProps): ReactElement {
  const today = useToday();
  const weight = useWeightFormatter().formatWeight(kit.weightG, kit.isWeightEstimated);
  const itemCount = formatCount(kit.items.length, 'item');
  const warnings = kit.items.flatMap(
    (item) => getGearWarning(item, warningDates ?? { today }) ?? [],
  );
  const warningText = warnings.length > 0 && formatCount(warnings.length, 'warning');
  const heaviestItems = [...kit.items]
    .sort((a, b) => b.weightG * b.quantity - a.weightG * a.quantity)
    .slice(0, MAX_ICON_COUNT);
  const label = [kit.name, itemCount, weight, warningText, kit.isPending && 'Pending']
    .filter(Boolean)
    .join(', ');

  return (
    <Card label={label} onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <Text variant="button" numberOfLines={2}>
            {kit.name}
          </Text>
          <View style={styles.details}>
            <Text variant="secondary">{itemCount}</Text>
            {warningText && (
              <Badge
                label={warningText}
                icon="warning"
                tone={warnings.some(({ tone }) => tone === 'danger') ? 'danger' : 'warning'}
              />
            )}
            {kit.isPending && <PendingBadge />}
          </View>
        </View>
        <Text variant="figureMedium">{weight}</Text>
      </View>
      {heaviestItems.length > 0 && (
        <View style={styles.details}>
          {heaviestItems.map((item) => (
            <GearIcon key={item.id} gearType={item.gearType} category={item.category} size={34} />
          ))}
          {kit.items.length > MAX_ICON_COUNT && (
            <Text variant="figureSmall" color="textSecondary">
              {`+${kit.items.length - MAX_ICON_COUNT}`}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.gap },
  heading: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
