import { useState } from 'react';

import { UnknownOutcomeError } from '@/api/errors';

export type ChangeSender = <Values extends object, Result>(
  values: Values,
  changes: Partial<Values>,
  send: (changes: Partial<Values>) => Promise<Result>,
) => Promise<Result>;

/**
 * Sends the `changes` of a form that saves without the queue. After a lost response the server may
 * have the values of that save, so its fields are sent again from `values`, even if changed back.
 */
export function useChangeSender(): ChangeSender {
  const [unconfirmedNames, setUnconfirmedNames] = useState<string[]>([]);
  return async (values, changes, send) => {
    const resent = Object.entries(values).filter(([name]) => unconfirmedNames.includes(name));
    const allChanges = { ...Object.fromEntries(resent), ...changes };
    try {
      return await send(allChanges);
    } catch (error) {
      if (error instanceof UnknownOutcomeError) setUnconfirmedNames(Object.keys(allChanges));
      throw error;
    }
  };
}
