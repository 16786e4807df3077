import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { API_LIMITS } from '@/api/limits.gen';
import type { Schemas } from '@/api/types';
import { SubmitErrorNotice } from '@/components/query';
import { Button, ChipGroup, FormTextField, Sheet, showToast } from '@/components/ui';
import { createTextSchema, setSubmitError } from '@/lib/forms';
import { useWriteQueue } from '@/sync';

import { createReportWrite } from '../writes';

/** Leaves 100 characters of the reason for the category. */
const MAX_DETAILS_LENGTH = API_LIMITS.ReportCreate.reason.maxLength - 100;

const CATEGORY_OPTIONS = [
  'Spam or advertising',
  'Harassment or hate',
  'Dangerous advice',
  'Nudity or violence',
  'Something else',
].map((label) => ({ label, value: label }));

const reportSchema = z.object({
  category: z.string().min(1, 'Choose a reason.'),
  details: createTextSchema(MAX_DETAILS_LENGTH),
});

export interface ReportTarget {
  type: Schemas['ReportTargetType'];
  id: string;
  /** The display name of the user, or of the content's author. */
  name: string;
}

interface ReportSheetProps {
  /** The sheet is open while this is set. */
  target: ReportTarget | null;
  onClose: () => void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactElement {
  const queue = useWriteQueue();
  const form = useForm({
    resolver: standardSchemaResolver(reportSchema),
    defaultValues: { category: '', details: '' },
  });
  const { control, formState } = form;
  // The title keeps its subject while the sheet slides out.
  const [subject, setSubject] = useState('');
  const targetSubject = target?.type === 'user' ? target.name : target?.type;
  if (targetSubject && targetSubject !== subject) setSubject(targetSubject);

  const sendReport = form.handleSubmit(async ({ category, details }) => {
    if (!target) return;
    try {
      const outcome = await queue.submit(createReportWrite, {
        targetType: target.type,
        targetId: target.id,
        reason: details ? `${category}: ${details}` : category,
      });
      onClose();
      showToast({
        message:
          outcome === 'saved'
            ? 'Thanks. A moderator will take a look.'
            : 'Your report is sent when you’re back online.',
      });
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <Sheet
      isOpen={target !== null}
      onClose={onClose}
      onDidClose={() => form.reset()}
      title={`Report ${subject}`}
      isDirty={formState.dirtyFields.details}
      footer={
        <Button label="Send report" isLoading={formState.isSubmitting} onPress={sendReport} />
      }
    >
      <SubmitErrorNotice control={control} onRetry={sendReport} />
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <ChipGroup
            label="What’s wrong?"
            options={CATEGORY_OPTIONS}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="details"
        label="Details (optional)"
        hint={
          subject === 'message'
            ? 'Moderators see your report and this message, but not the rest of the chat.'
            : 'Only moderators see your report.'
        }
        multiline
        characterLimit={MAX_DETAILS_LENGTH}
      />
    </Sheet>
  );
}
