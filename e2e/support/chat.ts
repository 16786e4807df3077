import type { Locator, Page } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/devServer';

import { getData, type TestUser } from './users';

const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'server/dev/photos/alpenglow.jpg');

/** Returns the deep link path of the direct thread of two users. */
export async function getDirectThreadPath(user: TestUser, partner: TestUser): Promise<string> {
  const thread = await getData(user.api.POST('/threads', { body: { userId: partner.user.id } }));
  return `/messages/${thread.id}`;
}

export function getMessageField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

/** Returns the open thread's messages, newest first. */
export function getMessages(page: Page): Locator {
  return page.getByTestId('message');
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getMessageField(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await getMessages(page).filter({ hasText: text }).waitFor();
}

export async function attachPhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
}
