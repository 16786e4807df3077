import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ListGroup, Notice, Screen, SwitchRow, TextField } from '@/components/ui';
import type { GearItem } from '@/features/gear';
import type { GearCsvItem, InvalidRow } from '../csv';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme';

import { useImportForm, type ImportForm } from '../useImportForm';
import type { SpreadsheetFile } from '../useSpreadsheetFile';
import { ImportQuestions } from './ImportQuestions';
import { ImportRowList } from './ImportRowList';
import { ImportSummaryCard } from './ImportSummaryCard';

interface ImportPreviewProps {
  file: SpreadsheetFile;
  result: { items: GearCsvItem[]; invalidRows: InvalidRow[] };
  inventory: readonly GearItem[];
  header: ReactElement;
  onImported: () => void;
}

function getSubmitLabel({ newItemCount, kitName, isImporting }: ImportForm): string {
  if (isImporting) return 'Adding';
  if (newItemCount > 0) return `Add ${formatCount(newItemCount, 'item')}`;
  return kitName === null ? 'Nothing new to add' : 'Save kit';
}

export function ImportPreview({
  file,
  result,
  inventory,
  header,
  onImported,
}: ImportPreviewProps): ReactElement {
  const form = useImportForm(result.items, inventory);
  const { rows, ownedCount, kitName, kitNameError, limitError } = form;
  const hasNothingToSave = form.newItemCount === 0 && kitName === null;

  const listHeader = (
    <View style={styles.listHeader}>
      <ImportSummaryCard
        rows={rows}
        ownedCount={ownedCount}
        refusedCount={result.invalidRows.length}
      />
      {limitError && <Notice tone="danger" message={limitError} />}
      <ImportQuestions file={file} />
      {rows.length > 0 && (
        <ListGroup>
          {ownedCount > 0 && (
            <SwitchRow
              title={`Skip ${formatCount(ownedCount, 'item')} you already own`}
              subtitle="Same name and weight"
              value={form.shouldSkipOwned}
              onChange={form.setShouldSkipOwned}
            />
          )}
          <SwitchRow
            title="Also save as a kit"
            subtitle="Add the whole list to an outing in one tap"
            value={kitName !== null}
            onChange={(hasKit) => {
              form.setKitName(hasKit ? file.name.replace(/\.\w+$/, '') : null);
            }}
          />
        </ListGroup>
      )}
      {kitName !== null && (
        <TextField
          label="Kit name"
          value={kitName}
          error={kitNameError}
          onChangeText={form.setKitName}
        />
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
      <ImportRowList rows={rows} invalidRows={result.invalidRows} header={listHeader} />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: spacing.gap, paddingTop: spacing.xs } });
