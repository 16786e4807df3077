import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PendingBadge } from '@/components/query';
import { ListRow, Text, type RowPosition } from '@/components/ui';
import type { CalendarDate } from '@/lib/calendarDate';
import { GEAR_CONDITION_LABELS } from '@/lib/labels';
import { useUnitSystem, type UnitSystem } from '@/lib/preferences';
import { formatCount } from '@/lib/text';

import { formatItemWeight, formatItemSuffix, getItemRowLabel } from '../itemText';
import { hasNotedIncident } from '../notedIncident';
import type { GearItem } from '../types';
import { getGearWarning, isAgeUnknown } from '../warnings';
import { GearIcon } from './GearIcon';
import { GearWarningBadge } from './GearWarningBadge';

interface InventoryRowProps {
  item: GearItem;
  position: RowPosition;
  isPending: boolean;
  today: CalendarDate;
  onPress: (item: GearItem) => void;
}

/** Returns up to three facts, such as "Worn · 60 g each · 14 outings". Good goes without saying. */
function describeItem(item: GearItem, unitSystem: UnitSystem): string {
  const facts = [
    hasNotedIncident(item) && 'Fall or damage in notes',
    item.condition !== 'good' && GEAR_CONDITION_LABELS[item.condition],
    isAgeUnknown(item) && 'Age unknown',
    item.weightG === 0 && 'No weight',
    item.weightG > 0 &&
      item.quantity > 1 &&
      `${formatItemWeight({ ...item, quantity: 1 }, unitSystem)} each`,
    item.completedOutingCount > 0 && formatCount(item.completedOutingCount, 'outing'),
  ].filter(Boolean);
  return facts.slice(0, 3).join(' · ');
}

export const InventoryRow = memo(function InventoryRow({
  item,
  position,
  isPending,
  today,
  onPress,
}: InventoryRowProps): ReactElement {
  const unitSystem = useUnitSystem();
  const warning = getGearWarning(item, { today });
  const description = describeItem(item, unitSystem);
  return (
    <ListRow
      title={item.name}
      titleSuffix={formatItemSuffix(item, item.quantity)}
      subtitle={
        (warning ?? (isPending || description)) && (
          <>
            {warning && <GearWarningBadge warning={warning} />}
            {isPending && <PendingBadge />}
            {!warning && !isPending && (
              <Text variant="secondary" style={styles.description}>
                {description}
              </Text>
            )}
          </>
        )
      }
      leading={<GearIcon gearType={item.gearType} category={item.category} />}
      trailing={formatItemWeight(item, unitSystem)}
      label={getItemRowLabel(item, unitSystem, [
        warning?.label ?? description,
        isPending && 'Pending',
      ])}
      position={position}
      onPress={() => {
        onPress(item);
      }}
    />
  );
});

const styles = StyleSheet.create({ description: { flexShrink: 1 } });
