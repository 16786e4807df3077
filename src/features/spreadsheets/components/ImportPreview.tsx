import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, Screen } from '@/components/ui';
import { formatNumber } from '@/lib/numbers';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme';

import { useImportForm, type ImportForm } from '../useImportForm';
import type { ImportSource } from '../useImportSource';
import { ImportOptions } from './ImportOptions';
import { ImportQuestions } from './ImportQuestions';
import { ImportRowList } from './ImportRowList';
import { ImportSummaryCard } from './ImportSummaryCard';
import { PreviewTabs } from './PreviewTabs';
import { SheetChips } from './SheetChips';
import type { PreviewProps } from './SourceBoundary';

interface ImportPreviewProps extends PreviewProps {
  onImported: () => void;
}

function getSubmitLabel({ totals, kitName, isImporting }: ImportForm): string {
  const { addedCount, updatedCount } = totals;
  if (isImporting) return 'Saving';
  if (addedCount > 0 && updatedCount > 0) {
    return `Add ${formatNumber(addedCount)}, update ${formatNumber(updatedCount)}`;
  }
  if (addedCount > 0) return `Add ${formatCount(addedCount, 'item')}`;
  if (updatedCount > 0) return `Update ${formatCount(updatedCount, 'item')}`;
  return kitName === null ? 'Nothing new to add' : 'Save kit';
}

function getDefaultKitName({
  sheetNames,
  sheetIndex,
  fileName = 'Pasted list',
}: ImportSource): string {
  const fileStem = fileName.replace(/\.\w+$/, '');
  return [fileStem, sheetNames[sheetIndex]].filter(Boolean).join(' ');
}

export function ImportPreview({
  source,
  sheet,
  inventory,
  header,
  onImported,
}: ImportPreviewProps): ReactElement {
  const form = useImportForm(sheet.items, inventory);
  const { totals, kitName, kitNameError, limitError } = form;
  const hasNothingToSave = totals.addedCount + totals.updatedCount === 0 && kitName === null;

  const renderHeader = (ignoredColumnsNotice: ReactElement | null): ReactElement => (
    <View style={styles.listHeader}>
      <SheetChips source={source} />
      <ImportSummaryCard
        weightG={totals.weightG}
        isWeightEstimated={totals.isWeightEstimated}
        warningCount={totals.warningCount}
        countsByLabel={{
          New: totals.addedCount,
          Changed: totals.updatedCount,
          Refused: sheet.invalidRows.length,
          Skipped: sheet.skippedRows.length,
        }}
      />
      {limitError && <Notice tone="danger" message={limitError} />}
      {ignoredColumnsNotice}
      <ImportQuestions source={source} />
      {form.rows.length > 0 && (
        <ImportOptions form={form} defaultKitName={getDefaultKitName(source)} />
      )}
    </View>
  );

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={getSubmitLabel(form)}
          disabled={hasNothingToSave || Boolean(limitError ?? kitNameError)}
          isLoading={form.isImporting}
          onPress={async () => {
            if (await form.queueImport()) onImported();
          }}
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
