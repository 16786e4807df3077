import { useWatch } from 'react-hook-form';

import { useToday } from '@/lib/clock';

import type { ConditionSources } from './conditions';
import type { OutingForm } from './outingForm';
import type { Outing } from './types';

/** Watches the editor's values. Null without a summit; today stands in for a missing date. */
export function useConditionSources(
  form: OutingForm,
): (ConditionSources & Pick<Outing, 'summit' | 'difficulty'>) | null {
  const today = useToday();
  const values = useWatch({ control: form.control, compute: (formValues) => formValues });
  const { summit, date, endsOn } = values;
  const firstDay = date ?? today;
  return summit && { ...values, summit, firstDay, lastDay: endsOn ?? firstDay };
}
