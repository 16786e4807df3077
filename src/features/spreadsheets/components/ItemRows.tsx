import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Checkbox, ListRow, Text, type RowPosition } from '@/components/ui';
import {
  findGearType,
  formatItemWeight,
  formatItemSuffix,
  GearIcon,
  GearWarningBadge,
  getGearWarning,
  getItemRowLabel,
  getRetirement,
  type GearItem,
  type WarningFields,
} from '@/features/gear';
import { formatDate } from '@/lib/calendarDate';
import { useToday } from '@/lib/clock';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';
import { useUnitSystem } from '@/lib/preferences';
import { normalizeSearchText } from '@/lib/text';
import { spacing } from '@/theme';

import { formatDifferences } from '../changeText';
import type { ItemChange } from '../itemChanges';
import { getWarningFields, type ProposedItem } from '../proposeItem';
import type { SheetItem } from '../reader';

interface TickedRowProps {
  position: RowPosition;
  isChecked: boolean;
  onPress: () => void;
}

export function NewItemRow({
  proposal,
  ...rowProps
}: TickedRowProps & { proposal: ProposedItem }): ReactElement {
  const unitSystem = useUnitSystem();
  const { fields, source } = proposal;
  const warning = getGearWarning(getWarningFields(proposal), { today: useToday() });
  const retiresOn = warning ? undefined : getRetirement(fields)?.date;
  const typeName = findGearType(fields.gearType)?.name;
  const details = [
    typeName && typeName !== fields.name ? typeName : GEAR_CATEGORY_LABELS[fields.category],
    fields.serialNumber,
    fields.quantity > 1 &&
      fields.weightG > 0 &&
      `${formatItemWeight({ ...fields, quantity: 1 }, unitSystem)} each`,
    retiresOn && `Expires ${formatDate(retiresOn)}`,
    source.quantity === 0 && 'Not in the total',
  ];
  const unreadLines = source.unreadCells.map((cell) => `Not understood · ${cell}`);
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      leading={<Checkbox isChecked={rowProps.isChecked} />}
      title={fields.name}
      titleSuffix={formatItemSuffix(fields, fields.quantity)}
      subtitle={
        <Details lines={[details.filter(Boolean).join(' · '), ...unreadLines]}>
          {warning && <GearWarningBadge warning={warning} />}
        </Details>
      }
      trailing={formatItemWeight(fields, unitSystem)}
      label={getItemRowLabel(fields, unitSystem, [warning?.label, ...unreadLines])}
    />
  );
}

/** Shows each difference, and the warning that the item has after the import as it is ticked. */
export function ChangeRow({
  change,
  resultingFields,
  ...rowProps
}: TickedRowProps & { change: ItemChange; resultingFields: WarningFields }): ReactElement {
  const today = useToday();
  const lines = formatDifferences(change, useUnitSystem());
  const warning = getGearWarning(resultingFields, { today });
  const isCleared = !warning && getGearWarning(change.item, { today }) !== null;
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      leading={<Checkbox isChecked={rowProps.isChecked} />}
      title={change.item.name}
      subtitle={
        <Details lines={lines}>
          {warning && <GearWarningBadge warning={warning} />}
          {isCleared && <Badge label="Warning will be removed" />}
        </Details>
      }
      label={[change.item.name, ...lines, warning?.label].filter(Boolean).join(', ')}
    />
  );
}

export function UnchangedRow({
  item,
  line,
  position,
}: {
  item: GearItem;
  line: SheetItem;
  position: RowPosition;
}): ReactElement {
  const unitSystem = useUnitSystem();
  const warning = getGearWarning(item, { today: useToday() });
  const quantity = line.hasQuantity && line.quantity > 0 ? line.quantity : item.quantity;
  const hasOtherName = normalizeSearchText(line.name) !== normalizeSearchText(item.name);
  return (
    <ListRow
      position={position}
      leading={<GearIcon gearType={item.gearType} category={item.category} />}
      title={item.name}
      titleSuffix={formatItemSuffix(item, quantity)}
      subtitle={
        warning ? <GearWarningBadge warning={warning} /> : hasOtherName && `For “${line.name}”`
      }
      trailing={formatItemWeight({ ...item, quantity }, unitSystem)}
    />
  );
}

function Details({ lines, children }: PropsWithChildren<{ lines: string[] }>): ReactElement {
  return (
    <View style={styles.details}>
      {lines.map((line, index) => (
        <Text key={index} variant="secondary">
          {line}
        </Text>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
});
