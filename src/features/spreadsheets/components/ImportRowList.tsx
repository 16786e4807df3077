import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  buildGroupRows,
  GroupLabel,
  IconTile,
  ListRow,
  Text,
  VirtualList,
  type RowPosition,
} from '@/components/ui';
import { GearIcon, GearWarningBadge, getGearWarning } from '@/features/gear';
import type { InvalidRow } from '../csv';
import { formatDate } from '@/lib/calendarDate';
import { useToday } from '@/lib/clock';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';
import { formatNumber } from '@/lib/numbers';
import { useWeightFormatter } from '@/lib/weight';
import { spacing } from '@/theme';

import type { ImportRow } from '../importPlan';

interface ImportRowListProps {
  rows: ImportRow[];
  invalidRows: InvalidRow[];
  header: ReactElement;
}

export function ImportRowList({ rows, invalidRows, header }: ImportRowListProps): ReactElement {
  const listRows = useMemo(
    () => [
      ...buildGroupRows<ImportRow | InvalidRow>('Refused rows', invalidRows),
      ...buildGroupRows(
        'New',
        rows.filter((row) => !row.ownedItemId),
      ),
      ...buildGroupRows(
        'Already owned',
        rows.filter((row) => row.ownedItemId),
      ),
    ],
    [rows, invalidRows],
  );

  return (
    <VirtualList
      data={listRows}
      getItemType={(row) => row.kind}
      ListHeaderComponent={header}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: row }) => {
        if (row.kind === 'label')
          return <GroupLabel label={row.label} trailing={formatNumber(row.itemCount)} />;
        if (!('reason' in row.item)) return <PreviewRow row={row.item} position={row.position} />;
        const { rowNumber, name, reason } = row.item;
        return (
          <ListRow
            position={row.position}
            leading={<IconTile icon="warning" tone="danger" />}
            title={[`Row ${String(rowNumber)}`, name].filter(Boolean).join(' · ')}
            subtitle={reason}
          />
        );
      }}
    />
  );
}

function PreviewRow({ row, position }: { row: ImportRow; position: RowPosition }): ReactElement {
  const { formatWeight } = useWeightFormatter();
  const { item, source } = row;
  const warning = getGearWarning(item, { today: useToday() });
  const details = [
    GEAR_CATEGORY_LABELS[item.category],
    item.quantity > 1 && `${formatWeight(item.weightG)} each`,
    !warning && item.expiresOn && `Expires ${formatDate(item.expiresOn)}`,
    source.quantity === 0 && 'Not in the total',
  ];
  return (
    <ListRow
      position={position}
      leading={<GearIcon gearType={item.gearType} category={item.category} />}
      title={item.name}
      titleSuffix={item.quantity > 1 ? `×${String(item.quantity)}` : undefined}
      subtitle={
        <>
          <Text variant="secondary" style={styles.details}>
            {details.filter(Boolean).join(' · ')}
          </Text>
          {warning && <GearWarningBadge warning={warning} />}
        </>
      }
      trailing={formatWeight(item.weightG * item.quantity)}
    />
  );
}

const styles = StyleSheet.create({
  details: { flexShrink: 1 },
  list: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
