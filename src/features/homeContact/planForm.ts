import { z } from 'zod/v3';

import { API_LIMITS } from '@/api/limits.gen';
import { getExpectedReturnAt, getLastDay, type Outing } from '@/features/outings';
import { createTextSchema, getChangedFields } from '@/lib/forms';
import { composeInstant } from '@/lib/zonedTime';

import { isAwaitingCheckIn } from './formatters';
import type { SafetyOverview } from './types';

const LIMITS = API_LIMITS.SafetyPlanSave;
const DEFAULT_ALARM_TIME = '21:00';
/** The least time from the start, the expected return or now to the proposed alarm. */
const ALARM_MARGIN_MS = 3 * 60 * 60 * 1000;
const QUARTER_HOUR_MS = 15 * 60 * 1000;

export const planSchema = z.object({
  contactName: createTextSchema(LIMITS.contactName.maxLength, 'Enter their name.'),
  contactEmail: createTextSchema(LIMITS.contactEmail.maxLength, 'Enter their email address.'),
  alarmAt: z.string(),
  contactPhone: createTextSchema(LIMITS.contactPhone.maxLength),
  climberPhone: createTextSchema(LIMITS.climberPhone.maxLength),
  car: createTextSchema(LIMITS.car.maxLength),
  note: createTextSchema(LIMITS.note.maxLength),
});

export type PlanValues = z.infer<typeof planSchema>;

const EMPTY_CONTACT = {
  contactName: '',
  contactEmail: '',
  contactPhone: '',
  climberPhone: '',
  car: '',
};

/** Returns 3 hours after the expected return, or without one 21:00 on the last day. */
export function proposeAlarmAt(outing: Outing, now: Date): string {
  const returnMs = getExpectedReturnAt(outing)?.getTime();
  const proposedMs =
    returnMs === undefined
      ? Date.parse(composeInstant(getLastDay(outing), DEFAULT_ALARM_TIME, outing.summit.timeZone))
      : returnMs + ALARM_MARGIN_MS;
  const earliestMs = Math.max(Date.parse(outing.startAt), now.getTime()) + ALARM_MARGIN_MS;
  return new Date(
    Math.max(proposedMs, Math.ceil(earliestMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS),
  ).toISOString();
}

/**
 * Starts from the outing's plan, or else from the remembered contact. A contact who declined is left
 * out. An armed alarm keeps its time even after it has gone off, so that only the user moves it.
 */
export function getInitialValues(
  outing: Outing,
  overview: SafetyOverview | undefined,
  now: Date,
): PlanValues {
  const plan = overview?.plans.find(({ outingId }) => outingId === outing.id);
  const contact = plan?.contact ?? overview?.rememberedContact ?? EMPTY_CONTACT;
  const isAlarmUsable =
    plan &&
    (isAwaitingCheckIn(plan) ||
      Date.parse(plan.alarmAt) > Math.max(now.getTime(), Date.parse(outing.startAt)));
  return {
    ...contact,
    ...(plan?.status === 'declined' && { contactName: '', contactEmail: '', contactPhone: '' }),
    alarmAt: isAlarmUsable ? plan.alarmAt : proposeAlarmAt(outing, now),
    note: plan?.note ?? '',
  };
}

/** Another address is another person, so it goes with their name and phone number. */
export function getPlanChanges(shown: PlanValues, edited: PlanValues): Partial<PlanValues> {
  const { contactName, contactEmail, contactPhone } = edited;
  const { alarmAt, ...changes } = getChangedFields(shown, edited);
  return {
    ...changes,
    ...(contactEmail !== shown.contactEmail && { contactName, contactPhone }),
    // The server and the picker format the same instant differently.
    ...(Date.parse(edited.alarmAt) !== Date.parse(shown.alarmAt) && { alarmAt }),
  };
}
