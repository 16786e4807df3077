import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { ChipGroup, FormTextField } from '@/components/ui';
import { useToday } from '@/lib/clock';
import { DIFFICULTY_OPTIONS, NOT_GRADED_LABEL } from '@/lib/difficulties';
import { ACTIVITY_TYPE_LABELS, createOptions } from '@/lib/labels';

import { deriveConditions, type Conditions } from '../conditions';
import { getOutingDifficulty } from '../grades';
import type { OutingForm } from '../outingForm';
import type { Summit } from '../types';
import { unsetRuledOutHazards } from '../unsetRuledOutHazards';
import { ConditionsField } from './ConditionsField';
import { LevelNotice } from './LevelNotice';

const ACTIVITY_TYPE_OPTIONS = createOptions(ACTIVITY_TYPE_LABELS);
const NOT_GRADED_OPTION = { value: 'none', label: NOT_GRADED_LABEL } as const;

/** The activity and the route, and once a summit is chosen, the grade and the conditions. */
export function RouteFields({ form }: { form: OutingForm }): ReactElement {
  const { control } = form;
  const summit = useWatch({ control, name: 'summit' });
  return (
    <>
      <Controller
        control={control}
        name="activityType"
        render={({ field }) => (
          <ChipGroup
            label="Activity"
            columnCount={3}
            options={ACTIVITY_TYPE_OPTIONS}
            value={field.value}
            onChange={(activityType) => {
              if (activityType !== field.value) unsetRuledOutHazards(form);
              field.onChange(activityType);
            }}
          />
        )}
      />
      <FormTextField
        control={control}
        name="routeName"
        label="Route"
        placeholder="Optional, such as North ridge"
      />
      {summit && <GradeField form={form} summit={summit} />}
      {summit && <ConditionFields form={form} summit={summit} />}
    </>
  );
}

interface SummitFieldProps {
  form: OutingForm;
  summit: Summit;
}

function GradeField({ form, summit }: SummitFieldProps): ReactElement {
  const summitValue = summit.difficulty ?? NOT_GRADED_OPTION.value;
  return (
    <Controller
      control={form.control}
      name="difficulty"
      render={({ field }) => (
        <ChipGroup
          label="Grade"
          hint={summit.difficulty ? `The normal route is ${summit.difficulty}.` : undefined}
          options={
            summit.difficulty ? DIFFICULTY_OPTIONS : [NOT_GRADED_OPTION, ...DIFFICULTY_OPTIONS]
          }
          value={field.value ?? summitValue}
          onChange={(value) => field.onChange(value === summitValue ? null : value)}
        />
      )}
    />
  );
}

function ConditionFields({ form, summit }: SummitFieldProps): ReactElement {
  const today = useToday();
  const values = useWatch({ control: form.control, compute: (formValues) => formValues });
  const firstDay = values.date ?? today;
  const sources = { ...values, summit, firstDay, lastDay: values.endsOn ?? firstDay };

  function setConditions(changes: Partial<Conditions>): void {
    for (const name of Object.keys(changes) as (keyof Conditions)[]) {
      form.setValue(name, changes[name] ?? null, { shouldDirty: true });
    }
  }

  return (
    <>
      {values.date && <ConditionsField sources={sources} onChange={setConditions} />}
      <LevelNotice
        difficulty={getOutingDifficulty(sources)}
        conditions={deriveConditions(sources)}
      />
    </>
  );
}
