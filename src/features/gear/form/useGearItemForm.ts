import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { setSubmitError } from '@/lib/forms';
import { useUnitSystem } from '@/lib/preferences';
import { useFreshRecord } from '@/lib/useFreshRecord';

import type { GearItemFields } from '../types';
import { createFormValues, gearItemSchema, type GearItemFormValues } from './gearItemSchema';

export type GearItemForm = UseFormReturn<GearItemFormValues, unknown, GearItemFields>;

/**
 * Returns a form whose untouched fields follow `initialFields`, and its submit handler, which shows
 * a rejection of `saveFields` in the form.
 */
export function useGearItemForm(
  initialFields: GearItemFields,
  saveFields: (fields: GearItemFields) => Promise<void>,
): {
  form: GearItemForm;
  /** The version of `initialFields` that the form shows. */
  shownFields: GearItemFields;
  submitForm: (onSaved?: (fields: GearItemFields) => void) => Promise<void>;
} {
  const unitSystem = useUnitSystem();
  const form = useForm({
    resolver: standardSchemaResolver(gearItemSchema),
    defaultValues: createFormValues(initialFields, unitSystem),
  });
  const shownFields = useFreshRecord(form, initialFields, (fields) =>
    createFormValues(fields, unitSystem),
  );

  function submitForm(onSaved?: (fields: GearItemFields) => void): Promise<void> {
    return form.handleSubmit(async (fields) => {
      try {
        await saveFields(fields);
        onSaved?.(fields);
      } catch (error) {
        setSubmitError(form, error);
      }
    })();
  }

  return { form, shownFields, submitForm };
}
