import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Device } from './device';
import { fillField, pressButton } from './gear';

/** Creates an account through the sign-up form. */
export async function signUpByForm(
  device: Device,
  { name, level }: { name: string; level: string },
): Promise<void> {
  const { page } = device;
  await device.open();
  await pressButton(page, 'Create an account');
  await fillField(page, 'Name', name);
  await fillField(page, 'Email', `${randomUUID()}@example.com`);
  await fillField(page, 'Password', 'correct horse');
  await page.getByRole('radio', { name: level }).click();
  await pressButton(page, 'Create account');
}

/** Opens the outing editor from the empty Outings tab, and picks the summit `summitName`. */
export async function startOuting(page: Page, summitName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Outings' }).click();
  await pressButton(page, 'Plan an outing');
  await page.getByRole('button', { name: /^Summit,/ }).click();
  await page.getByRole('searchbox', { name: 'Search summits' }).fill(summitName);
  await page.getByRole('button', { name: new RegExp(`^${summitName},`) }).click();
}

/** Presses a button of the open sheet's footer, once the sheet has slid in. */
export async function pressSheetButton(page: Page, name: string | RegExp): Promise<void> {
  const button = page.getByTestId('sheet-footer').getByRole('button', { name });
  await expect(button).toBeInViewport({ ratio: 0.95 });
  await button.click();
}
