import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { getData, type TestUser } from './users';

const PHOTO_DIRECTORY = path.join(__dirname, '../../server/dev/photos');

export function listPhotoPaths(count: number): string[] {
  return readdirSync(PHOTO_DIRECTORY)
    .slice(0, count)
    .map((name) => path.join(PHOTO_DIRECTORY, name));
}

/** Picks `count` photos from the library in the open composer. */
export async function attachPhotos(page: Page, count: number): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await fileChooser).setFiles(listPhotoPaths(count));
}

export async function findSummitId(user: TestUser, name: string): Promise<string> {
  const { items } = await getData(user.api.GET('/summits', { params: { query: { q: name } } }));
  if (!items[0]) throw new Error(`no seeded summit matches the name ${name}`);
  return items[0].id;
}

/** Publishes a post with one photo through the API. */
export async function createPost(user: TestUser, caption: string): Promise<Schemas['Post']> {
  const form = new FormData();
  for (const photoPath of listPhotoPaths(1)) {
    form.append('file', new Blob([readFileSync(photoPath)]), 'photo.jpg');
  }
  const photo = await getData(
    user.api.POST('/media', {
      params: { query: { purpose: 'post' } },
      body: { file: '' },
      bodySerializer: () => form,
    }),
  );
  const summitId = await findSummitId(user, 'Weissmies');
  return getData(
    user.api.POST('/posts', {
      body: { id: randomUUID(), summitId, caption, photoIds: [photo.id] },
    }),
  );
}
