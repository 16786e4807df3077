import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, DateField, FormTextField, Notice } from '@/components/ui';
import type { CalendarDate } from '@/lib/calendarDate';
import { useToday } from '@/lib/clock';
import { createOptions } from '@/lib/labels';
import { spacing } from '@/theme';

import { summarizeLife } from '../age/lifeSummary';
import { formatMonth } from '../age/months';
import { parsePetzlDate } from '../age/serialNumber';
import { USAGE_FREQUENCY_LABELS } from '../labels';
import { getAgeLimits, getRetirement } from '../retirement';
import { isLoadBearing } from '../typeQuestion';
import { MonthField } from './MonthField';
import type { GearItemForm } from './useGearItemForm';

type DateName = 'manufacturedOn' | 'firstUsedOn' | 'expiresOn';

/** The fields that decide an item's retirement date, and that date. */
export function AgeFormFields({ form }: { form: GearItemForm }): ReactElement {
  const { control } = form;
  const today = useToday();
  const item = useWatch({ control, compute: ({ weight, notes, ...fields }) => fields });
  const { errors, defaultValues, isSubmitted } = useFormState({ control });
  const hasStoredAge = [item, defaultValues].some((values) =>
    [values?.manufacturedOn, values?.firstUsedOn, values?.serialNumber].some(Boolean),
  );
  const serialDate = parsePetzlDate(item.serialNumber, today);
  const retirement = getRetirement(item);
  const life = retirement && summarizeLife(item, today);

  function setDate(name: DateName, date: CalendarDate | null): void {
    form.setValue(name, date, { shouldDirty: true });
    if (name === 'firstUsedOn' && date === null) form.setValue('usageFrequency', null);
    if (isSubmitted) void form.trigger('firstUsedOn');
  }

  const expiryField = (
    <DateField
      label="Expiry date"
      value={item.expiresOn}
      onChange={(date) => setDate('expiresOn', date)}
      isClearable
    />
  );
  if (!hasStoredAge && !isLoadBearing(item)) return expiryField;

  return (
    <>
      <FormTextField
        control={control}
        name="serialNumber"
        label="Serial number"
        placeholder="On the label"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {serialDate && serialDate.slice(0, 7) !== item.manufacturedOn?.slice(0, 7) && (
        <Notice
          message={`If it’s from Petzl, this number says it was made in ${formatMonth(serialDate)}.`}
          actionLabel="Use this date"
          onAction={() => setDate('manufacturedOn', serialDate)}
        />
      )}
      <View style={styles.row}>
        <MonthField
          label="Made"
          question="When was it made?"
          value={item.manufacturedOn}
          onChange={(date) => setDate('manufacturedOn', date)}
          error={errors.manufacturedOn?.message}
          style={styles.cell}
        />
        <MonthField
          label="First used"
          question="When was it first used?"
          value={item.firstUsedOn}
          onChange={(date) => setDate('firstUsedOn', date)}
          error={errors.firstUsedOn?.message}
          style={styles.cell}
        />
      </View>
      {item.firstUsedOn && getAgeLimits(item.gearType).yearsFromFirstUse && (
        <ChipGroup
          label="How often is it used?"
          options={createOptions(USAGE_FREQUENCY_LABELS)}
          value={item.usageFrequency}
          onChange={(value) => form.setValue('usageFrequency', value, { shouldDirty: true })}
        />
      )}
      {expiryField}
      {life && (
        <Notice
          tone={retirement.date < today ? 'danger' : 'neutral'}
          title={life.title}
          message={life.explanation}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  cell: { flexGrow: 1, flexBasis: 150 },
});
