import type { ReactElement } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  ChipGroup,
  DateField,
  Field,
  FormTextField,
  Notice,
  SegmentedControl,
  Stepper,
  TimeField,
} from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { SummitPickerField } from '@/features/summits';
import { ACTIVITY_TYPE_LABELS, createOptions } from '@/lib/labels';
import { spacing } from '@/theme';

import { exceedsUserLevel } from '../grades';
import {
  getDefaultActivityType,
  MAX_NOTES_LENGTH,
  MAX_PARTICIPANT_COUNT,
  type OutingDraft,
  type OutingFormValues,
} from '../outingForm';
import type { Summit } from '../types';
import { VISIBILITY_HINTS, VISIBILITY_LABELS } from '../formatters';

const ACTIVITY_TYPE_OPTIONS = createOptions(ACTIVITY_TYPE_LABELS);
const VISIBILITY_OPTIONS = createOptions(VISIBILITY_LABELS);

interface OutingFormFieldsProps {
  form: UseFormReturn<OutingFormValues, unknown, OutingDraft>;
  /** The lowest maximum that the organizer can set. */
  participantCount: number;
}

export function OutingFormFields({ form, participantCount }: OutingFormFieldsProps): ReactElement {
  const { control } = form;
  const { level } = useCurrentUser();
  const [summit, date] = useWatch({ control, name: ['summit', 'date'] });

  /** The activity follows the summit until the user picks another one. */
  function updateActivityType(nextSummit: Summit): void {
    if (form.getValues('activityType') !== getDefaultActivityType(summit)) return;
    form.setValue('activityType', getDefaultActivityType(nextSummit));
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
              updateActivityType(nextSummit);
              field.onChange(nextSummit);
            }}
          />
        )}
      />
      {summit?.difficulty && exceedsUserLevel(summit.difficulty, level) && (
        <Notice
          tone="warning"
          title={`Grade ${summit.difficulty} is well above your level`}
          message={`Your profile says ${level}. Consider a guide or an experienced partner.`}
        />
      )}
      <View style={styles.row}>
        <Controller
          control={control}
          name="date"
          render={({ field, fieldState }) => (
            <DateField
              label="Date"
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
              style={styles.date}
            />
          )}
        />
        <Controller
          control={control}
          name="time"
          rules={{ deps: 'date' }}
          render={({ field }) => (
            <TimeField
              label="Meeting time"
              hint="Summit’s local time"
              value={field.value}
              onChange={field.onChange}
              style={styles.time}
            />
          )}
        />
      </View>
      <Controller
        control={control}
        name="endsOn"
        render={({ field, fieldState }) => (
          <DateField
            label="Last day"
            placeholder="Same day"
            isClearable
            minimumDate={date ?? undefined}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="meetingPoint"
        label="Meeting point"
        placeholder="A car park, a station, a hut"
      />
      <Controller
        control={control}
        name="activityType"
        render={({ field }) => (
          <ChipGroup
            label="Activity"
            columnCount={3}
            options={ACTIVITY_TYPE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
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
        placeholder="Route, hut, turnaround time"
        hint="Only accepted participants see the meeting point and notes."
        multiline
        characterLimit={MAX_NOTES_LENGTH}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  date: { flex: 5 },
  time: { flex: 4 },
});
