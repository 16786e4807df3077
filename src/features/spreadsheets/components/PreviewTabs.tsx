import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notice, SegmentedControl, type SelectOption } from '@/components/ui';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme';

import { getColumnName } from '../labels';
import type { GearSheet } from '../reader';
import type { ImportSource } from '../useImportSource';
import { ColumnList } from './ColumnList';

type Tab = 'rows' | 'columns';

const TAB_OPTIONS: SelectOption<Tab>[] = [
  { value: 'rows', label: 'Rows' },
  { value: 'columns', label: 'Columns' },
];
const MAX_NAMED_COLUMN_COUNT = 10;

interface PreviewTabsProps {
  source: ImportSource;
  tables: GearSheet['tables'];
  /** Renders the Rows tab, with the notice that names the ignored columns. */
  renderRows: (ignoredColumnsNotice: ReactElement | null) => ReactElement;
}

/** Switches between a list's rows and its columns. A plain list has only rows. */
export function PreviewTabs({ source, tables, renderRows }: PreviewTabsProps): ReactElement {
  const [tab, setTab] = useState<Tab>('rows');
  if (tables.length === 0) return renderRows(null);

  const ignoredNames = tables
    .flatMap(({ columns }) => columns)
    .filter(({ role }) => role === null)
    .map(getColumnName);
  const notice = ignoredNames.length > 0 && (
    <Notice
      icon="eye-off-outline"
      title={`${formatCount(ignoredNames.length, 'column')} ignored`}
      message={
        ignoredNames.slice(0, MAX_NAMED_COLUMN_COUNT).join(', ') +
        (ignoredNames.length > MAX_NAMED_COLUMN_COUNT ? ' and more' : '')
      }
      onPress={() => {
        setTab('columns');
      }}
    />
  );
  return (
    <>
      <SegmentedControl
        label="Preview"
        options={TAB_OPTIONS}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      {tab === 'rows' ? renderRows(notice || null) : <ColumnList source={source} tables={tables} />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.margin, marginBottom: spacing.xs },
});
