import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { ChipGroup, FormTextField } from '@/components/ui';
import { DIFFICULTY_OPTIONS, NOT_GRADED_LABEL } from '@/lib/difficulties';
import { ACTIVITY_TYPE_LABELS, createOptions } from '@/lib/labels';

import type { Conditions } from '../conditions';
import type { OutingForm } from '../outingForm';
import type { Summit } from '../types';
import { unsetRuledOutHazards } from '../unsetRuledOutHazards';
import { useConditionSources } from '../useConditionSources';
import { ConditionsField } from './ConditionsField';

const ACTIVITY_TYPE_OPTIONS = createOptions(ACTIVITY_TYPE_LABELS);
const NOT_GRADED_OPTION = { value: 'none', label: NOT_GRADED_LABEL } as const;

/** The activity, conditions, route and grade. Each appears once what it depends on is chosen. */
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
      <ConditionFields form={form} />
      <FormTextField
        control={control}
        name="routeName"
        label="Route"
        placeholder="Optional, such as North ridge"
      />
      {summit && <GradeField form={form} summit={summit} />}
    </>
  );
}

function GradeField({ form, summit }: { form: OutingForm; summit: Summit }): ReactElement {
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

function ConditionFields({ form }: { form: OutingForm }): ReactElement | null {
  const sources = useConditionSources(form);
  const date = useWatch({ control: form.control, name: 'date' });
  if (!sources || !date) return null;

  function setConditions(changes: Partial<Conditions>): void {
    for (const name of Object.keys(changes) as (keyof Conditions)[]) {
      form.setValue(name, changes[name] ?? null, { shouldDirty: true });
    }
  }

  return <ConditionsField sources={sources} onChange={setConditions} />;
}
