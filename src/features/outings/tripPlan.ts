import { formatWeekdayDate } from '@/lib/calendarDate';
import { formatGrade } from '@/lib/difficulties';
import { ACTIVITY_TYPE_LABELS } from '@/lib/labels';
import { formatAltitude } from '@/lib/length';
import { splitInstant, type ZonedDateTime } from '@/lib/zonedTime';

import { formatConditions } from './conditionFormatters';
import { getConditions } from './conditions';
import { formatParty } from './formatters';
import { getOutingDifficulty } from './grades';
import type { Outing } from './types';

function formatDateTime({ date, time }: ZonedDateTime): string {
  return `${formatWeekdayDate(date)}, ${time}`;
}

/** Returns the text for someone at home. `expectedReturn` is on the summit's clock. */
export function formatTripPlan(outing: Outing, expectedReturn: ZonedDateTime): string {
  const { summit, participants, guests = [], participantCount } = outing;
  const names = [
    ...participants.map(({ displayName }) => displayName),
    ...guests.map(({ name }) => name),
  ];
  const unnamedCount = participantCount - names.length;
  return [
    `Trip plan: ${summit.name}, ${formatAltitude(summit.altitudeM)}`,
    ...(summit.region ? [summit.region] : []),
    `Summit position: ${summit.lat.toFixed(4)}, ${summit.lng.toFixed(4)}`,
    `Activity: ${ACTIVITY_TYPE_LABELS[outing.activityType]}, ${formatGrade(getOutingDifficulty(outing))}`,
    ...(outing.routeName ? [`Route: ${outing.routeName}`] : []),
    `Expected conditions: ${formatConditions(getConditions(outing))}`,
    `Party of ${participantCount}: ${formatParty(names.join(', '), unnamedCount + 1)}`,
    `Meeting point: ${outing.meetingPoint || 'not set'}`,
    `Start: ${formatDateTime(splitInstant(outing.startAt, summit.timeZone))}`,
    `Expected return: ${formatDateTime(expectedReturn)}`,
    'Times are local to the summit.',
    '',
    'Firnline does not track us and does not call rescue. If you have not heard from me by the ' +
      'expected return, try to reach me, then call the emergency number and give them this plan.',
  ].join('\n');
}
