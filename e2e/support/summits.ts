import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { components } from '@/api/schema';

import { fillField } from './gear';
import { getData, type TestUser } from './users';

type Schemas = components['schemas'];

export const PILATUS = { name: 'Pilatus', lat: 46.9789, lng: 8.2525, altitudeM: 2128 };

export function createPersonalSummit(
  owner: TestUser,
  fields: Partial<Schemas['SummitCreate']> = {},
): Promise<Schemas['Summit']> {
  return getData(owner.api.POST('/summits', { body: { id: randomUUID(), ...PILATUS, ...fields } }));
}

export function updateSummit(
  editor: TestUser,
  id: string,
  body: Schemas['SummitPatch'],
): Promise<Schemas['Summit']> {
  return getData(editor.api.PATCH('/summits/{id}', { params: { path: { id } }, body }));
}

/** Deletes or archives every summit of the seed. */
export async function emptyCatalog(moderator: TestUser): Promise<void> {
  const { items } = await getData(moderator.api.GET('/summits'));
  if (items.length === 0) return;
  for (const { id } of items) {
    await getData(moderator.api.DELETE('/summits/{id}', { params: { path: { id } } }));
  }
  await emptyCatalog(moderator);
}

/** Fills the open "Add your own peak" sheet with the position and altitude of PILATUS. */
export async function fillPilatus(page: Page): Promise<void> {
  await fillField(page, 'Coordinates', `${PILATUS.lat}, ${PILATUS.lng}`);
  await fillField(page, 'Altitude in meters', String(PILATUS.altitudeM));
}
