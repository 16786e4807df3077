import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Notice } from '@/components/ui';

interface SubmitErrorNoticeProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Adds Retry. */
  onRetry?: () => unknown;
}

/** Shows the error that `setSubmitError` could not place under a field. */
export function SubmitErrorNotice<Values extends FieldValues, Output>({
  control,
  onRetry,
}: SubmitErrorNoticeProps<Values, Output>): ReactElement | null {
  const { root: error } = useFormState({ control }).errors;
  if (!error) return null;
  const canRetry = error.type === 'retryable';
  return (
    <Notice
      tone="danger"
      message={error.message}
      actionLabel="Retry"
      onAction={canRetry ? onRetry : undefined}
    />
  );
}
