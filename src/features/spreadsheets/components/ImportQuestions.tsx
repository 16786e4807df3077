import type { ReactElement } from 'react';

import { ChipGroup, type SelectOption } from '@/components/ui';
import type { WeightUnit } from '@/lib/weightUnits';

import type { DateOrder } from '../reader';
import type { ImportSource } from '../useImportSource';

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

/** Asks what the list leaves open. An answered question stays, so that it can be changed. */
export function ImportQuestions({ source }: { source: ImportSource }): ReactElement {
  const { result, answers, addAnswers } = source;
  const errorCode = 'error' in result ? result.error.code : undefined;
  const hasUnitlessRows =
    'invalidRows' in result && result.invalidRows.some((row) => row.missingAnswer === 'weightUnit');

  return (
    <>
      {(errorCode === 'weight_unit_required' || hasUnitlessRows || answers.weightUnit) && (
        <ChipGroup
          columnCount={2}
          label="Weights without a unit are in"
          options={UNIT_OPTIONS}
          value={answers.weightUnit ?? null}
          onChange={(weightUnit) => {
            addAnswers({ weightUnit });
          }}
        />
      )}
      {(errorCode === 'date_order_required' || answers.dateOrder) && (
        <ChipGroup
          label="Dates are written"
          hint="Day first reads 03/04 as 3 April, month first as 4 March."
          options={DATE_ORDER_OPTIONS}
          value={answers.dateOrder ?? null}
          onChange={(dateOrder) => {
            addAnswers({ dateOrder });
          }}
        />
      )}
    </>
  );
}
