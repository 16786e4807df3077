import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { setSubmitError } from '@/lib/forms';

import { getKitLimitError, kitNameSchema } from './limits';
import { useKits } from './useKits';

const kitFormSchema = z.object({ name: kitNameSchema });

interface KitFormOptions {
  defaultName: string;
  isNewKit: boolean;
  entryCount: number;
  saveKit: (name: string) => Promise<void>;
}

interface KitForm {
  form: UseFormReturn<z.infer<typeof kitFormSchema>>;
  submitForm: () => Promise<void>;
}

/** The form of a kit's name. Its submit handler checks the limits before it calls `saveKit`. */
export function useKitForm({
  defaultName,
  isNewKit,
  entryCount,
  saveKit,
}: KitFormOptions): KitForm {
  const kitCount = (useKits().data?.length ?? 0) + (isNewKit ? 1 : 0);
  const form = useForm({
    resolver: standardSchemaResolver(kitFormSchema),
    defaultValues: { name: defaultName },
  });
  const submitForm = form.handleSubmit(async ({ name }) => {
    const limitError = getKitLimitError(kitCount, entryCount);
    if (limitError) {
      form.setError('root', { message: limitError });
      return;
    }
    try {
      await saveKit(name);
    } catch (error) {
      setSubmitError(form, error);
    }
  });
  return { form, submitForm };
}
