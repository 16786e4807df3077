import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui';

import type { ImportSource } from '../useImportSource';

/** Chooses among the sheets of a workbook that has several. */
export function SheetChips({ source }: { source: ImportSource }): ReactElement | null {
  const { sheetNames, sheetIndex, selectSheet } = source;
  if (sheetNames.length === 0) return null;
  return (
    <ChipGroup
      label="Sheet"
      hint="One sheet is imported at a time."
      options={sheetNames.map((label, index) => ({ label, value: String(index) }))}
      value={String(sheetIndex)}
      onChange={(value) => {
        selectSheet(Number(value));
      }}
    />
  );
}
