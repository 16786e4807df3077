import type { Locator, Page } from '@playwright/test';

import type { components } from '@/api/schema';

import { getData, type TestUser } from './users';

type Schemas = components['schemas'];

export type ItemFields = Partial<Schemas['GearItemCreate']> & { name: string };

export function getChecklistPath(outing: Schemas['Outing']): string {
  return `/outings/${outing.id}/checklist`;
}

/** Adds an item to the inventory: by default one piece of protection of 600 g, in good condition. */
export function createItem(owner: TestUser, fields: ItemFields): Promise<Schemas['GearItem']> {
  const body: Schemas['GearItemCreate'] = {
    category: 'protection',
    weightG: 600,
    quantity: 1,
    condition: 'good',
    ...fields,
  };
  return getData(owner.api.POST('/gear', { body }));
}

/** Creates an item and puts it on its owner's checklist. */
export async function listItem(
  owner: TestUser,
  outing: Schemas['Outing'],
  fields: ItemFields,
  entryFields: Partial<Schemas['ChecklistEntryPut']> = {},
): Promise<void> {
  await putEntry(owner, outing, await createItem(owner, fields), entryFields);
}

export async function putEntry(
  owner: TestUser,
  outing: Schemas['Outing'],
  { id: gearItemId, quantity }: Pick<Schemas['GearItem'], 'id' | 'quantity'>,
  entryFields: Partial<Schemas['ChecklistEntryPut']> = {},
): Promise<void> {
  await getData(
    owner.api.PUT('/outings/{id}/gear/{gearItemId}', {
      params: { path: { id: outing.id, gearItemId } },
      body: { quantity, packed: false, ...entryFields },
    }),
  );
}

export async function fetchEntries(
  owner: TestUser,
  { id }: Schemas['Outing'],
): Promise<Schemas['ChecklistEntry'][]> {
  return (await getData(owner.api.GET('/outings/{id}/gear', { params: { path: { id } } }))).items;
}

export function getWeightCard(page: Page): Locator {
  return page.getByRole('button', { name: /^Total weight/ });
}

export function getSheetButton(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('sheet-footer').getByRole('button', { name });
}

/** Opens the checklist's menu and chooses `actionName`. */
export async function chooseMenuAction(page: Page, actionName: string): Promise<void> {
  await page.getByRole('button', { name: 'Checklist options' }).click();
  await page.getByRole('dialog').getByRole('button', { name: actionName }).click();
}
