import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { isDeepEqual } from './isDeepEqual';

/**
 * Gives the untouched fields of an edit form the values of the newest `record`. Returns the record
 * that the form shows, for `getChangedFields`. It ignores changes during a save, because the
 * unsent write then appears in `record` and may still be refused.
 */
export function useFreshRecord<Source, Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  record: Source,
  toFormValues: (record: NonNullable<Source>) => Values,
): Source {
  const [shownRecord, setShownRecord] = useState(record);
  const appliedRecord = useRef(record);
  if (!form.formState.isSubmitting && !isDeepEqual(shownRecord, record)) setShownRecord(record);

  const applyRecord = useEffectEvent((freshRecord: Source) => {
    if (!freshRecord || freshRecord === appliedRecord.current) return;
    appliedRecord.current = freshRecord;
    form.reset(toFormValues(freshRecord), {
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
    });
  });
  useEffect(() => {
    applyRecord(shownRecord);
  }, [shownRecord]);

  return shownRecord;
}
