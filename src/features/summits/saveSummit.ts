import type { QueryClient } from '@tanstack/react-query';

import { getChangedFields } from '@/lib/forms';
import type { ChangeSender } from '@/lib/useChangeSender';

import { createNearbyPlaceAndSummitsQuery, updateSummit } from './api';
import { isSamePosition, type SummitFormOutput } from './summitForm';
import type { Summit } from './types';

/** Returns the typed zone, else that of the position being saved, else the summit's own. */
async function resolveTimeZone(
  queryClient: QueryClient,
  summit: Summit,
  { timeZone, lat, lng }: SummitFormOutput,
): Promise<string> {
  if (timeZone !== '') return timeZone;
  if (isSamePosition(summit, { lat, lng })) return summit.timeZone;
  const query = createNearbyPlaceAndSummitsQuery({ lat, lng });
  const { nearestPlace } = await queryClient.fetchQuery({ ...query, networkMode: 'always' });
  return nearestPlace.timeZone;
}

/** Sends the values that differ from `summit`, and restores it if it is archived. */
export async function saveSummitChanges(
  queryClient: QueryClient,
  summit: Summit,
  values: SummitFormOutput,
  sendChanges: ChangeSender,
): Promise<Summit> {
  const timeZone = await resolveTimeZone(queryClient, summit, values);
  const fields = { ...values, region: values.region || summit.region, timeZone };
  return sendChanges(fields, getChangedFields(summit, fields), (changes) =>
    updateSummit(summit.id, { ...changes, ...(summit.isArchived && { isArchived: false }) }),
  );
}
