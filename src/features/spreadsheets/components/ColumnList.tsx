import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  buildGroupRows,
  GroupLabel,
  ListRow,
  Text,
  useIsCompact,
  VirtualList,
  type SelectOption,
} from '@/components/ui';
import { createOptions } from '@/lib/labels';
import { truncateCodePoints } from '@/lib/text';
import { spacing } from '@/theme';

import { COLUMN_ROLE_LABELS, getColumnName } from '../labels';
import type { ColumnRole, GearSheet, SheetColumn } from '../reader';
import type { ImportSource } from '../useImportSource';
import { ChoiceSheet } from './ChoiceSheet';

const MAX_SAMPLE_LENGTH = 40;
const ROLE_OPTIONS: SelectOption<ColumnRole | 'ignored'>[] = [
  { value: 'ignored', label: 'Ignore this column' },
  ...createOptions(COLUMN_ROLE_LABELS),
];

interface ColumnListProps {
  source: ImportSource;
  tables: GearSheet['tables'];
}

/** Shows what each column was read as, and lets the user change it. */
export function ColumnList({ source, tables }: ColumnListProps): ReactElement {
  const [editedColumn, setEditedColumn] = useState<SheetColumn>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCompact = useIsCompact();
  const listRows = tables.flatMap(({ firstRowNumber, columns }) =>
    buildGroupRows(
      tables.length > 1 ? `Table at row ${String(firstRowNumber)}` : 'Tap a column to change it',
      columns,
    ),
  );

  function setRole(role: ColumnRole | 'ignored'): void {
    if (!editedColumn) return;
    const columnRoles = new Map(source.answers.columnRoles);
    // The latest choice comes last, and wins a role that only one column can have.
    columnRoles.delete(editedColumn.key);
    columnRoles.set(editedColumn.key, role === 'ignored' ? null : role);
    source.addAnswers({ columnRoles });
  }

  return (
    <>
      <VirtualList
        data={listRows}
        getItemType={(row) => row.kind}
        contentContainerStyle={styles.list}
        renderItem={({ item: row }) => {
          if (row.kind === 'label') return <GroupLabel label={row.label} />;
          const column = row.item;
          const roleLabel = column.role ? COLUMN_ROLE_LABELS[column.role] : 'Ignored';
          const badge = <Badge label={roleLabel} tone={column.role ? 'accent' : 'neutral'} />;
          return (
            <ListRow
              position={row.position}
              title={getColumnName(column)}
              subtitle={
                <>
                  <Text variant="secondary" style={styles.sample}>
                    {truncateCodePoints(column.sample, MAX_SAMPLE_LENGTH) || 'Empty'}
                  </Text>
                  {isCompact && badge}
                </>
              }
              trailing={!isCompact && badge}
              label={`${getColumnName(column)}, ${roleLabel}`}
              hasChevron
              onPress={() => {
                setEditedColumn(column);
                setIsSheetOpen(true);
              }}
            />
          );
        }}
      />
      <ChoiceSheet
        isOpen={isSheetOpen}
        onClose={() => {
          setIsSheetOpen(false);
        }}
        title={editedColumn ? getColumnName(editedColumn) : ''}
        subtitle="What does this column hold?"
        options={ROLE_OPTIONS}
        value={editedColumn?.role ?? 'ignored'}
        onChange={setRole}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  sample: { width: '100%' },
});
