import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { ApiError, getErrorMessage, InputError, LimitError } from '@/api/errors';

import { formatNumber } from './numbers';
import { countCodePoints } from './text';

/** Trimmed text of at most `maxLength` code points. With `requiredMessage` it cannot be empty. */
export function createTextSchema(maxLength: number, requiredMessage?: string): z.ZodType<string> {
  return z
    .string()
    .trim()
    .min(requiredMessage === undefined ? 0 : 1, requiredMessage)
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Use at most ${formatNumber(maxLength)} characters.`,
    );
}

/** Shows a failed save under the fields that the server names, or else as `errors.root` until the next edit. */
export function setSubmitError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'clearErrors' | 'getValues' | 'setError' | 'watch'>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    ([name]) => name in form.getValues(),
  );
  for (const [name, message] of fieldErrors) form.setError(name as FieldPath<Values>, { message });
  if (fieldErrors.length > 0) return;
  const isRefusal =
    error instanceof LimitError ||
    error instanceof InputError ||
    (error instanceof ApiError && error.status < 500);
  form.setError('root', {
    type: isRefusal ? 'refusal' : 'retryable',
    message: getErrorMessage(error),
  });
  const subscription = form.watch((_values, { name }) => {
    if (name === undefined) return;
    subscription.unsubscribe();
    form.clearErrors('root');
  });
}

/** Returns the fields of `next` that differ from `previous`, as the body of a PATCH. */
export function getChangedFields<Values extends object>(
  previous: NoInfer<Partial<Values>>,
  next: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(next).filter(([name, value]) => previous[name as keyof Values] !== value),
  ) as Partial<Values>;
}

export function hasChanges(changes: object): boolean {
  return Object.keys(changes).length > 0;
}
