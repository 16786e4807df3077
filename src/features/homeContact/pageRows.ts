import { getExpectedReturnAt, type Outing } from '@/features/outings';
import { formatWeekdayDate } from '@/lib/calendarDate';
import { formatAltitude } from '@/lib/length';
import { splitInstant } from '@/lib/zonedTime';

import type { PlanValues } from './planForm';

interface PageRow {
  label: string;
  text: string;
}

/** Returns the details that the contact's page shows once `values` are saved. */
export function listPageRows(outing: Outing, values: PlanValues): PageRow[] {
  const { summit, participants, guests = [] } = outing;
  const formatInstant = (instant: string | Date): string => {
    const { date, time } = splitInstant(instant, summit.timeZone);
    return `${formatWeekdayDate(date)}, ${time}`;
  };
  const returnAt = getExpectedReturnAt(outing);
  const names = [
    ...participants.map(({ displayName }) => displayName),
    ...guests.map(({ name }) => name),
  ];
  return [
    {
      label: 'Summit, with its position',
      text: [summit.name, formatAltitude(summit.altitudeM), summit.region]
        .filter(Boolean)
        .join(', '),
    },
    { label: 'Route', text: outing.routeName ?? '' },
    { label: 'Meeting point', text: outing.meetingPoint ?? '' },
    { label: 'Start', text: formatInstant(outing.startAt) },
    { label: 'Expected down', text: returnAt ? formatInstant(returnAt) : '' },
    { label: 'Check-in due', text: formatInstant(values.alarmAt) },
    { label: `Party of ${outing.participantCount}`, text: names.join(', ') },
    { label: 'Your phone', text: values.climberPhone },
    { label: 'Car', text: values.car },
    { label: 'Note', text: values.note },
  ].filter(({ text }) => text.trim() !== '');
}
