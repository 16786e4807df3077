import type { ReactElement } from 'react';

import { Button, IconTile, ListRow, type RowPosition } from '@/components/ui';

import { SKIPPED_ROW_LABELS } from '../labels';
import type { InvalidRow, SkippedRow } from '../reader';
import type { ImportSource } from '../useImportSource';

export function RefusedListRow({
  row: { rowNumber, name, reason },
  position,
}: {
  row: InvalidRow;
  position: RowPosition;
}): ReactElement {
  return (
    <ListRow
      position={position}
      leading={<IconTile icon="warning" tone="danger" />}
      title={[`Row ${String(rowNumber)}`, name].filter(Boolean).join(' · ')}
      subtitle={reason}
    />
  );
}

export function SkippedListRow({
  row: { key, rowNumber, name, kind },
  position,
  source,
}: {
  row: SkippedRow;
  position: RowPosition;
  source: ImportSource;
}): ReactElement {
  return (
    <ListRow
      position={position}
      title={name}
      titleColor="textSecondary"
      subtitle={`Row ${String(rowNumber)} · ${SKIPPED_ROW_LABELS[kind]}`}
      action={
        <Button
          label="Make item"
          accessibilityLabel={`Make item of row ${String(rowNumber)}`}
          variant="secondary"
          size="small"
          onPress={() => {
            source.addAnswers({ itemRowKeys: new Set(source.answers.itemRowKeys).add(key) });
          }}
        />
      }
    />
  );
}
