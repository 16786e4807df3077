import { HAZARDS } from './conditionFormatters';
import type { OutingForm } from './outingForm';

/**
 * Returns each hazard that the organizer ruled out to being assumed. "No snow" was chosen for one
 * summit, month and activity, and must not carry over to another.
 */
export function unsetRuledOutHazards(form: OutingForm): void {
  for (const { name } of HAZARDS) {
    if (form.getValues(name) === false) form.setValue(name, null);
  }
}
