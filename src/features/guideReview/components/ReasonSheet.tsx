import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { API_LIMITS } from '@/api/limits.gen';
import { SubmitErrorNotice } from '@/components/query';
import { Button, FormTextField, Notice, Sheet } from '@/components/ui';
import { usePaymentMode } from '@/features/bookings';
import { createTextSchema, setSubmitError } from '@/lib/forms';

const MAX_REASON_LENGTH = API_LIMITS.GuideReview.reason.maxLength;

const reasonSchema = z.object({ reason: createTextSchema(MAX_REASON_LENGTH, 'Give a reason.') });

interface ReasonSheetProps {
  decision: 'reject' | 'revoke';
  isOpen: boolean;
  onClose: () => void;
  /** A rejection is shown in the sheet, which stays open. */
  onSubmit: (reason: string) => Promise<unknown>;
}

export function ReasonSheet({
  decision,
  isOpen,
  onClose,
  onSubmit,
}: ReasonSheetProps): ReactElement {
  const form = useForm({
    resolver: standardSchemaResolver(reasonSchema),
    defaultValues: { reason: '' },
  });
  const isPaidByCard = usePaymentMode().data === 'card';
  const title = decision === 'reject' ? 'Reject application' : 'Revoke verification';

  const submitForm = form.handleSubmit(async ({ reason }) => {
    try {
      await onSubmit(reason);
      onClose();
    } catch (error) {
      setSubmitError(form, error);
    }
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onDidClose={() => form.reset()}
      isDirty={form.formState.isDirty}
      title={title}
      footer={
        <Button
          label={title}
          variant="danger"
          onPress={submitForm}
          isLoading={form.formState.isSubmitting}
        />
      }
    >
      {decision === 'revoke' && (
        <Notice
          tone="warning"
          message={`The guide leaves the map, and their open bookings are cancelled${isPaidByCard ? ' and refunded' : ''}.`}
        />
      )}
      <SubmitErrorNotice control={form.control} />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="They will read this, and can apply again."
        characterLimit={MAX_REASON_LENGTH}
        multiline
      />
    </Sheet>
  );
}
