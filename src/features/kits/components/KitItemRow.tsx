import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, IconButton, ListRow, useIsCompact, type RowPosition } from '@/components/ui';
import {
  formatItemWeight,
  formatItemSuffix,
  GearIcon,
  GearWarningBadge,
  getGearWarning,
  getItemRowLabel,
} from '@/features/gear';
import type { CalendarDate } from '@/lib/calendarDate';
import { useUnitSystem } from '@/lib/preferences';
import { spacing } from '@/theme';

import type { KitItem } from '../kitSummaries';

interface KitItemRowProps {
  item: KitItem;
  position: RowPosition;
  today: CalendarDate;
  onPress: () => void;
  onRemove: () => void;
}

export function KitItemRow({
  item,
  position,
  today,
  onPress,
  onRemove,
}: KitItemRowProps): ReactElement {
  const unitSystem = useUnitSystem();
  const isCompact = useIsCompact();
  const warning = getGearWarning(item, { today });
  const wornLabel =
    item.wornQuantity > 0 && (item.quantity > 1 ? `Wearing ${item.wornQuantity}` : 'Wearing');
  return (
    <ListRow
      title={item.name}
      titleSuffix={formatItemSuffix(item, item.quantity)}
      subtitle={
        (warning ?? wornLabel) && (
          <>
            {warning && <GearWarningBadge warning={warning} />}
            {wornLabel && <Badge label={wornLabel} />}
          </>
        )
      }
      leading={!isCompact && <GearIcon gearType={item.gearType} category={item.category} />}
      trailing={formatItemWeight(item, unitSystem)}
      label={getItemRowLabel(item, unitSystem, [warning?.label, wornLabel])}
      position={position}
      onPress={onPress}
      action={
        <IconButton
          icon="remove-circle-outline"
          label={`Remove ${item.name}`}
          variant="plain"
          color="textSecondary"
          onPress={onRemove}
          style={styles.removeButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  removeButton: { marginLeft: -spacing.xs, marginRight: -spacing.sm },
});
