import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/query';
import {
  Button,
  Field,
  ListGroup,
  Notice,
  Screen,
  SegmentedControl,
  SwitchRow,
} from '@/components/ui';
import { ACQUISITION_LABELS } from '@/lib/acquisition';
import { createOptions } from '@/lib/labels';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme';

import { useChecklistImport, type ChecklistTarget, type PastedList } from '../useChecklistImport';
import { ImportQuestions } from './ImportQuestions';
import { ImportRowList } from './ImportRowList';
import { ImportSummaryCard } from './ImportSummaryCard';
import { PreviewTabs } from './PreviewTabs';
import type { PreviewProps } from './SourceBoundary';

const ORIGIN_LABEL = 'What isn’t in your gear';
const ORIGIN_OPTIONS = createOptions({ ...ACQUISITION_LABELS, own: 'Own' });

interface ChecklistPreviewProps extends PreviewProps {
  target: ChecklistTarget;
  onAdd: (list: PastedList) => void;
}

/** Previews a pasted list as entries of a checklist. */
export function ChecklistPreview({
  source,
  sheet,
  inventory,
  header,
  target,
  onAdd,
}: ChecklistPreviewProps): ReactElement {
  const [isSaving, setIsSaving] = useState(false);
  const form = useChecklistImport(sheet.items, inventory, target);
  const { addedRows, listedCount, limitError, origin } = form;
  const ownedCount = addedRows.filter(({ ownedItem }) => ownedItem).length;

  async function addEntries(): Promise<void> {
    setIsSaving(true);
    try {
      onAdd(await form.queueImport());
    } catch (error) {
      showErrorToast(error);
      setIsSaving(false);
    }
  }

  const renderHeader = (ignoredColumnsNotice: ReactElement | null): ReactElement => (
    <View style={styles.listHeader}>
      <ImportSummaryCard
        weightG={addedRows.reduce(
          (sum, row) => sum + (row.ownedItem ?? row.fields).weightG * row.source.quantity,
          0,
        )}
        isWeightEstimated={addedRows.some((row) => (row.ownedItem ?? row.fields).isWeightEstimated)}
        warningCount={form.warningCount}
        countsByLabel={{
          Owned: ownedCount,
          New: addedRows.length - ownedCount,
          Refused: sheet.invalidRows.length,
          Skipped: sheet.skippedRows.length,
        }}
      />
      {limitError && <Notice tone="danger" message={limitError} />}
      {listedCount > 0 && (
        <Notice
          message={`Already on this checklist, and not added again: ${formatCount(listedCount, 'item')}.`}
        />
      )}
      {ignoredColumnsNotice}
      <ImportQuestions source={source} />
      <ListGroup>
        <SwitchRow
          title="Match by type too"
          subtitle="“Helmet” uses your helmet, whatever its name"
          value={form.shouldMatchTypes}
          onChange={form.setShouldMatchTypes}
        />
      </ListGroup>
      {form.rows.some(({ ownedItem }) => !ownedItem) && (
        <Field
          label={ORIGIN_LABEL}
          hint={
            origin === 'own'
              ? 'It’s added to your gear.'
              : 'It stays out of your gear, unless it has a warning.'
          }
        >
          <SegmentedControl
            label={ORIGIN_LABEL}
            role="radio"
            options={ORIGIN_OPTIONS}
            value={origin}
            onChange={form.setOrigin}
          />
        </Field>
      )}
    </View>
  );

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={
            addedRows.length > 0
              ? `Add ${formatCount(addedRows.length, 'item')}`
              : 'Nothing new to add'
          }
          disabled={addedRows.length === 0 || limitError !== undefined}
          isLoading={isSaving}
          onPress={addEntries}
        />
      }
    >
      <PreviewTabs
        source={source}
        tables={sheet.tables}
        renderRows={(notice) => (
          <ImportRowList source={source} sheet={sheet} form={form} header={renderHeader(notice)} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: spacing.gap, paddingTop: spacing.xs } });
