import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  buildGroupRows,
  GroupLabel,
  ListRow,
  MenuSheet,
  VirtualList,
  type GroupRow,
  type RowPosition,
} from '@/components/ui';
import type { GearItem } from '@/features/gear';
import { createOptions } from '@/lib/labels';
import { formatNumber } from '@/lib/numbers';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme';

import { getRemovalKey, getResultingFields, type ImportRow } from '../importPlan';
import type { ItemChange } from '../itemChanges';
import { STATUS_LABELS } from '../labels';
import type { GearSheet, InvalidRow, SheetItem, SkippedRow, UnknownStatus } from '../reader';
import type { RowChoices } from '../useImportSelection';
import type { ImportSource } from '../useImportSource';
import { ChangeRow, NewItemRow, UnchangedRow } from './ItemRows';
import { RefusedListRow, SkippedListRow } from './SourceRows';

type Entry =
  | { type: 'status'; status: UnknownStatus }
  | { type: 'refused'; row: InvalidRow }
  | { type: 'removal' | 'update'; row: ImportRow; change: ItemChange }
  | { type: 'new'; row: ImportRow }
  | { type: 'unchanged'; item: GearItem; line: SheetItem }
  | { type: 'skipped'; row: SkippedRow };

interface ImportRowListProps {
  source: ImportSource;
  sheet: GearSheet;
  form: RowChoices;
  header: ReactElement;
}

/** What needs a decision comes first. */
function buildListRows(sheet: GearSheet, rows: ImportRow[]): GroupRow<Entry>[] {
  const listChanges = (type: 'removal' | 'update'): Entry[] =>
    rows.flatMap((row) => (row[type] ? { type, row, change: row[type] } : []));
  const entriesByLabel: Record<string, Entry[]> = {
    'What do these mean?': sheet.unknownStatuses.map((status) => ({ type: 'status', status })),
    'Refused rows': sheet.invalidRows.map((row) => ({ type: 'refused', row })),
    'Tick to remove or postpone a warning': listChanges('removal'),
    Changed: listChanges('update'),
    New: rows.flatMap((row) => (row.ownedItem ? [] : { type: 'new', row })),
    'Already owned': rows.flatMap(({ source, ownedItem, update, removal }) =>
      ownedItem && !update && !removal ? { type: 'unchanged', item: ownedItem, line: source } : [],
    ),
    'Not read as items': sheet.skippedRows.map((row) => ({ type: 'skipped', row })),
  };
  return Object.entries(entriesByLabel).flatMap(([label, entries]) =>
    buildGroupRows(label, entries),
  );
}

export function ImportRowList({ source, sheet, form, header }: ImportRowListProps): ReactElement {
  const { rows, selection } = form;
  const listRows = useMemo(() => buildListRows(sheet, rows), [sheet, rows]);
  const [editedStatus, setEditedStatus] = useState<UnknownStatus>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function renderStatus(status: UnknownStatus, position: RowPosition): ReactElement {
    const answer = source.answers.statuses?.get(status.key);
    const answerLabel = answer ? STATUS_LABELS[answer] : 'Choose';
    const rowCountText = formatCount(status.rowCount, 'row');
    return (
      <ListRow
        position={position}
        title={`“${status.text}”`}
        subtitle={answer ? rowCountText : `${rowCountText} · Safety gear gets “Inspect before use”`}
        trailing={<Badge label={answerLabel} tone={answer ? 'accent' : 'warning'} />}
        label={`Meaning of ${status.text}, ${answerLabel}`}
        hasChevron
        onPress={() => {
          setEditedStatus(status);
          setIsMenuOpen(true);
        }}
      />
    );
  }

  function renderEntry(entry: Entry, position: RowPosition): ReactElement {
    if (entry.type === 'status') return renderStatus(entry.status, position);
    if (entry.type === 'refused') return <RefusedListRow row={entry.row} position={position} />;
    if (entry.type === 'unchanged')
      return <UnchangedRow item={entry.item} line={entry.line} position={position} />;
    if (entry.type === 'skipped') {
      return <SkippedListRow row={entry.row} position={position} source={source} />;
    }
    const isRemoval = entry.type === 'removal';
    const key = isRemoval ? getRemovalKey(entry.change) : entry.row.source.key;
    const tickProps = {
      position,
      isChecked: isRemoval
        ? selection.acceptedRemovalKeys.has(key)
        : !selection.excludedKeys.has(key),
      onPress: (): void => {
        (isRemoval ? form.toggleRemoval : form.toggleRow)(key);
      },
    };
    if (entry.type === 'new') return <NewItemRow {...tickProps} proposal={entry.row} />;
    const resultingFields = getResultingFields(entry.row, selection);
    return <ChangeRow {...tickProps} change={entry.change} resultingFields={resultingFields} />;
  }

  return (
    <>
      <VirtualList
        data={listRows}
        extraData={selection}
        getItemType={(row) => (row.kind === 'label' ? row.kind : row.item.type)}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: row }) =>
          row.kind === 'label' ? (
            <GroupLabel label={row.label} trailing={formatNumber(row.itemCount)} />
          ) : (
            renderEntry(row.item, row.position)
          )
        }
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => {
          setIsMenuOpen(false);
        }}
        title={`“${editedStatus?.text ?? ''}” means`}
        actions={createOptions(STATUS_LABELS).map(({ value, label }) => ({
          label,
          onPress: (): void => {
            if (!editedStatus) return;
            const statuses = new Map(source.answers.statuses).set(editedStatus.key, value);
            source.addAnswers({ statuses });
          },
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
