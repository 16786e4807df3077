import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { components } from '@/api/schema';

import type { Device } from './device';
import { getData, type TestUser } from './users';

type Schemas = components['schemas'];

const MS_PER_DAY = 86_400_000;

/** Returns the instant `dayCount` days from now, in RFC 3339. */
export function getInstantInDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * MS_PER_DAY).toISOString();
}

export async function findSummit(user: TestUser, name: string): Promise<Schemas['Summit']> {
  const { items } = await getData(user.api.GET('/summits', { params: { query: { q: name } } }));
  if (!items[0]) throw new Error(`the seed has no summit named ${name}`);
  return items[0];
}

/** Plans an open outing for 4 that starts in a week, by default on the Mönch. */
export async function planOuting(
  organizer: TestUser,
  fields: Partial<Schemas['OutingCreate']> = {},
): Promise<Schemas['Outing']> {
  const body: Schemas['OutingCreate'] = {
    id: randomUUID(),
    summitId: fields.summitId ?? (await findSummit(organizer, 'Mönch')).id,
    startAt: getInstantInDays(7),
    meetingPoint: 'Grindelwald station',
    maxParticipants: 4,
    visibility: 'open',
    ...fields,
  };
  return getData(organizer.api.POST('/outings', { body }));
}

export async function requestToJoin(user: TestUser, id: string): Promise<void> {
  await getData(user.api.POST('/outings/{id}/participations', { params: { path: { id } } }));
}

/** Makes `partner` an accepted participant of the open outing `id`. */
export async function addPartner(
  organizer: TestUser,
  partner: TestUser,
  id: string,
): Promise<void> {
  await requestToJoin(partner, id);
  await getData(
    organizer.api.PATCH('/outings/{id}/participations/{userId}', {
      params: { path: { id, userId: partner.user.id } },
      body: { status: 'accepted' },
    }),
  );
}

/** Picks the Mönch in the open outing editor. */
export async function pickMonch(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Summit,/ }).click();
  await page.getByRole('searchbox', { name: 'Search summits' }).fill('monch');
  await page.getByRole('button', { name: /^Mönch,/ }).click();
}

/** Sets the open outing editor's date to `dayCount` days from now. */
export async function pickDateInDays(device: Device, dayCount: number): Promise<void> {
  await device.page.getByRole('button', { name: /^Date,/ }).click();
  await device.answerPicker(getInstantInDays(dayCount).slice(0, 10));
}
