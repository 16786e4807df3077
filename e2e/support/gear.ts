import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { getData, type TestUser } from './users';

type ItemOverrides = Partial<Schemas['GearItemCreate']>;

export function createItemBody(overrides: ItemOverrides = {}): Schemas['GearItemCreate'] {
  const harness = { name: 'Harness', category: 'protection', weightG: 600, quantity: 1 } as const;
  return { id: randomUUID(), ...harness, condition: 'good', ...overrides };
}

/** Adds a harness of 600 g, unless `overrides` says otherwise. */
export function addItem(user: TestUser, overrides?: ItemOverrides): Promise<Schemas['GearItem']> {
  return getData(user.api.POST('/gear', { body: createItemBody(overrides) }));
}

/** Returns the first page of the inventory as the server has it. */
export async function listItems(user: TestUser): Promise<Schemas['GearItem'][]> {
  return (await getData(user.api.GET('/gear'))).items;
}

/** Returns the button whose name starts with `name`, such as an item's row. */
export function getRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Opens the form of the item whose name starts with `name`, from the inventory. */
export async function editItem(page: Page, name: string): Promise<void> {
  await getRow(page, name).click();
  await pressButton(page, 'Edit');
  await waitForSheet(page);
}

/** Logs an event of today, such as "Hard fall", on an item's screen. */
export async function logEvent(page: Page, kindLabel: string): Promise<void> {
  await pressButton(page, 'Log an event');
  await waitForSheet(page);
  await page.getByRole('radio', { name: kindLabel }).click();
  await pressButton(page, 'Save');
}

/** Ticks every check of the inspection on screen, and passes it. */
export async function passInspection(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Passed', exact: true }).waitFor();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await pressButton(page, 'Passed');
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Waits for a sheet to slide in. Acting sooner makes the browser scroll it out of position. */
export async function waitForSheet(page: Page): Promise<void> {
  await expect(page.getByTestId('sheet-footer').filter({ visible: true }).last()).toBeInViewport({
    ratio: 0.95,
  });
}
