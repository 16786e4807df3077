import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { API_LIMITS } from '@/api/limits.gen';
import type { Schemas } from '@/api/types';
import { countDaysBetween, type CalendarDate } from '@/lib/calendarDate';
import { createTextSchema } from '@/lib/forms';
import { composeInstant, splitInstant } from '@/lib/zonedTime';

import { UNSET_CONDITIONS } from './conditions';
import type { Outing, OutingFields, Summit } from './types';

export const MAX_PARTICIPANT_COUNT = API_LIMITS.OutingCreate.maxParticipants.maximum;
const MAX_ROUTE_NAME_LENGTH = API_LIMITS.OutingCreate.routeName.maxLength;
const MAX_MEETING_POINT_LENGTH = API_LIMITS.OutingCreate.meetingPoint.maxLength;
export const MAX_NOTES_LENGTH = API_LIMITS.OutingCreate.notes.maxLength;
const MAX_DURATION_DAYS = API_LIMITS.maxOutingDurationDays;

export interface OutingFormValues extends Omit<OutingFields, 'summitId' | 'startAt'> {
  summit: Summit | null;
  /** The first day and the meeting time, on the summit's clock. */
  date: CalendarDate | null;
  time: string;
}

export interface OutingDraft {
  summit: Summit;
  fields: OutingFields;
}

export type OutingForm = UseFormReturn<OutingFormValues, unknown, OutingDraft>;

export function getDefaultActivityType(summit: Summit | null): Schemas['ActivityType'] {
  return summit?.routeType === 'mountaineering' ? 'alpinism' : 'hiking';
}

export function createEmptyValues(summit: Summit | null): OutingFormValues {
  return {
    summit,
    date: null,
    time: '07:00',
    endsOn: null,
    activityType: getDefaultActivityType(summit),
    routeName: '',
    difficulty: null,
    expectedReturnTime: null,
    ...UNSET_CONDITIONS,
    meetingPoint: '',
    maxParticipants: 4,
    visibility: 'private',
    notes: '',
  };
}

export function toFormValues(summit: Summit, fields: OutingFields): OutingFormValues {
  return {
    summit,
    ...splitInstant(fields.startAt, summit.timeZone),
    endsOn: fields.endsOn,
    expectedReturnTime: fields.expectedReturnTime,
    activityType: fields.activityType,
    routeName: fields.routeName,
    difficulty: fields.difficulty,
    hasSnow: fields.hasSnow,
    hasGlacier: fields.hasGlacier,
    hasAvalancheTerrain: fields.hasAvalancheTerrain,
    overnight: fields.overnight,
    meetingPoint: fields.meetingPoint,
    maxParticipants: fields.maxParticipants,
    visibility: fields.visibility,
    notes: fields.notes,
  };
}

/** Keeps the stored `startAt` if it still reads `date` and `time`, since it may have seconds. */
function getStartAt(date: CalendarDate, time: string, summit: Summit, stored?: Outing): string {
  if (stored) {
    const storedStart = splitInstant(stored.startAt, summit.timeZone);
    if (storedStart.date === date && storedStart.time === time) return stored.startAt;
  }
  return composeInstant(date, time, summit.timeZone);
}

/** Returns the editor's rules. `stored` is the outing being edited, which may have started. */
export function createOutingSchema(
  getNow: () => Date,
  stored?: Outing,
): z.ZodType<OutingDraft, z.ZodTypeDef, OutingFormValues> {
  return z
    .object({
      summit: z.custom<Summit | null>(),
      date: z.string().nullable(),
      time: z.string(),
      endsOn: z.string().nullable(),
      activityType: z.custom<Schemas['ActivityType']>(),
      routeName: createTextSchema(MAX_ROUTE_NAME_LENGTH),
      difficulty: z.custom<Schemas['Difficulty'] | null>(),
      expectedReturnTime: z.string().nullable(),
      hasSnow: z.boolean().nullable(),
      hasGlacier: z.boolean().nullable(),
      hasAvalancheTerrain: z.boolean().nullable(),
      overnight: z.custom<Schemas['Overnight'] | null>(),
      meetingPoint: createTextSchema(MAX_MEETING_POINT_LENGTH),
      maxParticipants: z
        .number()
        .min(stored?.participantCount ?? 1, 'More people than that have already joined.')
        .max(MAX_PARTICIPANT_COUNT),
      visibility: z.custom<Schemas['OutingVisibility']>(),
      notes: createTextSchema(MAX_NOTES_LENGTH),
    })
    .transform(({ summit, date, time, ...fields }, context) => {
      const addIssue = (name: keyof OutingFormValues, message: string): void => {
        context.addIssue({ code: 'custom', path: [name], message });
      };
      if (!summit) addIssue('summit', 'Choose a summit.');
      if (!date) addIssue('date', 'Choose a date.');
      const dayCount = date && fields.endsOn ? countDaysBetween(date, fields.endsOn) : 0;
      if (dayCount < 0) addIssue('endsOn', 'The last day can’t be before the first day.');
      if (dayCount > MAX_DURATION_DAYS) {
        addIssue('endsOn', `An outing can last up to ${MAX_DURATION_DAYS} days.`);
      }
      if (dayCount === 0 && fields.expectedReturnTime && fields.expectedReturnTime <= time) {
        addIssue('expectedReturnTime', 'Choose a time after the start, or a later last day.');
      }
      if (!summit || !date) return z.NEVER;

      const startAt = getStartAt(date, time, summit, stored);
      if (startAt !== stored?.startAt && new Date(startAt) <= getNow()) {
        addIssue('date', 'Choose a date and time in the future.');
      }
      return { summit, fields: { ...fields, summitId: summit.id, startAt } };
    });
}
