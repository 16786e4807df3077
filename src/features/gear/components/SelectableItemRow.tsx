import { memo, type ReactElement } from 'react';

import { Checkbox, ListRow, type RowPosition } from '@/components/ui';
import { useUnitSystem } from '@/lib/preferences';

import { formatItemWeight, formatItemSuffix, getItemRowLabel } from '../itemText';
import type { GearItem } from '../types';
import { getGearWarning, type WarningDates } from '../warnings';
import { GearWarningBadge } from './GearWarningBadge';

interface SelectableItemRowProps extends WarningDates {
  item: GearItem;
  position: RowPosition;
  isSelected: boolean;
  onToggle: (id: string) => void;
}

export const SelectableItemRow = memo(function SelectableItemRow({
  item,
  position,
  isSelected,
  onToggle,
  ...dates
}: SelectableItemRowProps): ReactElement {
  const unitSystem = useUnitSystem();
  const warning = getGearWarning(item, dates);
  return (
    <ListRow
      title={item.name}
      titleSuffix={formatItemSuffix(item, item.quantity)}
      subtitle={warning && <GearWarningBadge warning={warning} />}
      leading={<Checkbox isChecked={isSelected} />}
      trailing={formatItemWeight(item, unitSystem)}
      label={getItemRowLabel(item, unitSystem, [warning?.label])}
      position={position}
      role="checkbox"
      isChecked={isSelected}
      onPress={() => {
        onToggle(item.id);
      }}
    />
  );
});
