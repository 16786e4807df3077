import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { Field, FormTextField, SegmentedControl, Stepper } from '@/components/ui';
import { SummitPickerField } from '@/features/summits';
import { createOptions } from '@/lib/labels';

import { deriveConditions } from '../conditions';
import { VISIBILITY_HINTS, VISIBILITY_LABELS } from '../formatters';
import { getOutingDifficulty } from '../grades';
import {
  getDefaultActivityType,
  MAX_NOTES_LENGTH,
  MAX_PARTICIPANT_COUNT,
  type OutingForm,
} from '../outingForm';
import type { Summit } from '../types';
import { unsetRuledOutHazards } from '../unsetRuledOutHazards';
import { useConditionSources } from '../useConditionSources';
import { LevelNotice } from './LevelNotice';
import { RouteFields } from './RouteFields';
import { ScheduleFields } from './ScheduleFields';

const VISIBILITY_OPTIONS = createOptions(VISIBILITY_LABELS);

interface OutingFormFieldsProps {
  form: OutingForm;
  /** The lowest maximum that the organizer can set. */
  participantCount: number;
  hasGuide: boolean;
}

export function OutingFormFields({
  form,
  participantCount,
  hasGuide,
}: OutingFormFieldsProps): ReactElement {
  const { control } = form;

  /** The activity follows the summit until the user picks another. The grade always does. */
  function updateSummitDefaults(nextSummit: Summit): void {
    const { summit, activityType } = form.getValues();
    if (summit?.id === nextSummit.id) return;
    if (activityType === getDefaultActivityType(summit)) {
      form.setValue('activityType', getDefaultActivityType(nextSummit));
    }
    form.setValue('difficulty', null);
    unsetRuledOutHazards(form);
  }

  return (
    <>
      <Controller
        control={control}
        name="summit"
        render={({ field, fieldState }) => (
          <SummitPickerField
            value={field.value}
            error={fieldState.error?.message}
            onChange={(nextSummit) => {
              updateSummitDefaults(nextSummit);
              field.onChange(nextSummit);
            }}
          />
        )}
      />
      <EditorLevelNotice form={form} hasGuide={hasGuide} />
      <ScheduleFields form={form} />
      <RouteFields form={form} />
      <FormTextField
        control={control}
        name="meetingPoint"
        label="Meeting point"
        placeholder="A car park, a station, a hut"
      />
      <Controller
        control={control}
        name="maxParticipants"
        render={({ field, fieldState }) => (
          <Stepper
            label="Maximum participants"
            hint="You count as one."
            min={participantCount}
            max={MAX_PARTICIPANT_COUNT}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="visibility"
        render={({ field }) => (
          <Field label="Visibility" hint={VISIBILITY_HINTS[field.value]}>
            <SegmentedControl
              label="Visibility"
              role="radio"
              options={VISIBILITY_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Hut, transport, turnaround time"
        hint="Only accepted participants see the meeting point and notes."
        multiline
        characterLimit={MAX_NOTES_LENGTH}
      />
    </>
  );
}

function EditorLevelNotice({
  form,
  hasGuide,
}: Pick<OutingFormFieldsProps, 'form' | 'hasGuide'>): ReactElement | null {
  const sources = useConditionSources(form);
  if (!sources) return null;
  return (
    <LevelNotice
      difficulty={getOutingDifficulty(sources)}
      conditions={deriveConditions(sources)}
      hasGuide={hasGuide}
    />
  );
}
