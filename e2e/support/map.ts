import { expect, type Page } from '@playwright/test';

/** Waits until the visible map has drawn all of its tiles and pins. */
export async function waitForMap(page: Page): Promise<void> {
  await expect(page.locator('[data-idle=true]').filter({ visible: true })).toBeVisible();
}

/** Waits until the visible map is centered on `center`, given as "lat,lng" to 2 decimals. */
export async function expectMapCenter(page: Page, center: string): Promise<void> {
  const map = page.locator('[data-center]').filter({ visible: true });
  await expect(map).toHaveAttribute('data-center', center);
}

export async function searchMap(page: Page, text: string, resultName: RegExp): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search a summit or place' }).fill(text);
  await page.getByRole('button', { name: resultName }).click();
}
