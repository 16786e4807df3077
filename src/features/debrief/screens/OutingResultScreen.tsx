import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import { API_LIMITS } from '@/api/limits.gen';
import { SubmitErrorNotice } from '@/components/query';
import { Button, FormScreen, FormTextField, Notice, useDiscardGuard } from '@/components/ui';
import { useChecklist } from '@/features/checklist';
import { completeOutingWrite, OutingArtwork, type Outing } from '@/features/outings';
import { createTextSchema, getChangedFields, hasChanges, setSubmitError } from '@/lib/forms';
import { useFreshRecord } from '@/lib/useFreshRecord';
import type { RootScreenProps } from '@/navigation/types';
import { useWriteQueue } from '@/sync';
import { radius } from '@/theme';

import { OutcomeField } from '../components/OutcomeField';
import { OutingBoundary } from '../components/OutingBoundary';

const MAX_NOTE_LENGTH = API_LIMITS.OutingResult.conditionsNote.maxLength;

const resultSchema = z.object({
  outcome: z.enum(['summited', 'turned_back'], { message: 'Say whether you reached the top.' }),
  conditionsNote: createTextSchema(MAX_NOTE_LENGTH),
});

const AUDIENCE_HINTS: Record<Outing['visibility'], string> = {
  open: 'Optional. Everyone can read it in the summit’s recent outings.',
  private: 'Optional. Only those who joined can read it.',
};

/** Completes an outing, or corrects the result of a completed one. */
export function OutingResultScreen({
  navigation,
  route,
}: RootScreenProps<'OutingResult'>): ReactElement {
  const { outingId } = route.params;
  function leaveScreen(opensDebrief: boolean): void {
    if (opensDebrief) navigation.replace('Debrief', { outingId });
    else navigation.goBack();
  }

  return (
    <OutingBoundary outingId={outingId} title="How did it go?">
      {(outing, header) => <ResultForm outing={outing} header={header} onSaved={leaveScreen} />}
    </OutingBoundary>
  );
}

interface ResultFormProps {
  outing: Outing;
  header: ReactElement;
  onSaved: (opensDebrief: boolean) => void;
}

function ResultForm({ outing, header, onSaved }: ResultFormProps): ReactElement {
  const queue = useWriteQueue();
  const entryCount = useChecklist(outing).data?.entries.length;
  // `outing` reads as completed from the moment that the write is queued.
  const [isCorrection] = useState(outing.status === 'completed');
  const { outcome, conditionsNote = '' } = outing;
  const form = useForm<z.infer<typeof resultSchema>>({
    resolver: standardSchemaResolver(resultSchema),
    defaultValues: { outcome, conditionsNote },
  });
  const shownResult = useFreshRecord(
    form,
    outcome && { outcome, conditionsNote },
    (values) => values,
  );
  const { allowRemoval } = useDiscardGuard(form.formState.isDirty);
  const submitForm = form.handleSubmit(async (values) => {
    const result = getChangedFields(shownResult ?? { conditionsNote: '' }, values);
    try {
      if (hasChanges(result)) {
        await queue.submit(completeOutingWrite, { id: outing.id, summit: outing.summit, result });
      }
      allowRemoval();
      onSaved(!isCorrection && entryCount !== 0);
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          label={isCorrection ? 'Save' : 'Complete'}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <View style={styles.artwork}>
        <OutingArtwork outing={outing} />
      </View>
      <SubmitErrorNotice control={form.control} />
      <Controller
        control={form.control}
        name="outcome"
        render={({ field, fieldState }) => (
          <OutcomeField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="conditionsNote"
        label="Conditions"
        placeholder="Snow line, crevasses, rockfall, the hut…"
        hint={AUDIENCE_HINTS[outing.visibility]}
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
      {!isCorrection && (
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          message="Completing closes the plan and its gear checklists. It can’t be undone."
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  artwork: { height: 112, borderRadius: radius.card, overflow: 'hidden' },
});
