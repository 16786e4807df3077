import type { ReactElement } from 'react';

import { ChipGroup, type SelectOption } from '@/components/ui';
import type { DateOrder } from '../csv';
import type { WeightUnit } from '@/lib/weightUnits';

import type { SpreadsheetFile } from '../useSpreadsheetFile';

const UNIT_OPTIONS: SelectOption<WeightUnit>[] = [
  { value: 'g', label: 'Grams' },
  { value: 'kg', label: 'Kilograms' },
  { value: 'oz', label: 'Ounces' },
  { value: 'lb', label: 'Pounds' },
];

const DATE_ORDER_OPTIONS: SelectOption<DateOrder>[] = [
  { value: 'dmy', label: 'Day first' },
  { value: 'mdy', label: 'Month first' },
];

/** Asks what the file leaves open. An answered question stays, so that it can be changed. */
export function ImportQuestions({ file }: { file: SpreadsheetFile }): ReactElement {
  const { result, options, addOptions } = file;
  const errorCode = 'error' in result ? result.error.code : undefined;
  const hasUnitlessRows =
    'invalidRows' in result && result.invalidRows.some((row) => row.needsWeightUnit);

  return (
    <>
      {(errorCode === 'weight_unit_required' || hasUnitlessRows || options.weightUnit) && (
        <ChipGroup
          columnCount={2}
          label="Weights without a unit are in"
          options={UNIT_OPTIONS}
          value={options.weightUnit ?? null}
          onChange={(weightUnit) => {
            addOptions({ weightUnit });
          }}
        />
      )}
      {(errorCode === 'date_order_required' || options.dateOrder) && (
        <ChipGroup
          label="Dates are written"
          hint="Day first reads 03/04 as 3 April, month first as 4 March."
          options={DATE_ORDER_OPTIONS}
          value={options.dateOrder ?? null}
          onChange={(dateOrder) => {
            addOptions({ dateOrder });
          }}
        />
      )}
    </>
  );
}
