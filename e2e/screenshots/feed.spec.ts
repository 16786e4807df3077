import { getData, isolatedTest, test } from '../support';
import { attachPhotos, findSummitId } from '../support/feed';

test('feed and post', async ({ device, page, signInSeeded, capture }) => {
  await device.open('/feed', await signInSeeded());
  await page.getByText(/^Firm snow all the way/).waitFor();
  await capture('feed');
  await device.goOffline();
  await page.getByText(/^Offline/).waitFor();
  await capture('feed-offline');
  await device.goOnline();

  await page.getByRole('button', { name: 'View photo 1 of 4, Dom' }).click();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await capture('feed-viewer');
  await page.getByRole('button', { name: 'Close photo' }).click();

  await page.getByRole('button', { name: '4 comments' }).click();
  await page.getByText(/^What a morning/).waitFor();
  await capture('post');

  await device.goOffline();
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('Which hut did you use?');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await capture('post-pending');

  await page.getByRole('button', { name: 'Options for the comment by Ingrid Zurbriggen' }).click();
  await capture('post-menu');
  await page.getByRole('button', { name: 'Report comment' }).click();
  await page.getByRole('radio', { name: 'Dangerous advice' }).click();
  await capture('post-report');
});

test('feed states', async ({ device, page, user, capture }) => {
  const releaseRequests = await device.holdRequests('/posts');
  await device.open('/feed', user);
  await page.getByRole('button', { name: 'New post' }).waitFor();
  await capture('feed-loading');

  await device.failRequests('/posts', {
    status: 500,
    code: 'internal',
    message: 'Something went wrong on our side. Please try again.',
  });
  await page.reload();
  releaseRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('feed-error');

  await page.route(/\/posts\?/, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('No climbs shared yet').waitFor();
  await capture('feed-empty');
});

test('composer and drafts', async ({ device, page, user, capture }) => {
  await device.open(`/composer?summitId=${await findSummitId(user, 'Dom')}`, user);
  await page.getByRole('button', { name: 'Add photos' }).waitFor();
  await capture('composer-empty');

  await attachPhotos(page, 11);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Cold start, perfect summit.');
  await capture('composer');

  await device.failRequests('/media', {
    status: 422,
    code: 'invalid',
    message: 'This image is damaged and can’t be opened.',
  });
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await page.getByRole('button', { name: 'Edit' }).waitFor();
  await capture('feed-draft-refused');

  await device.holdRequests('/media');
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Remove photo 1', exact: true }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await page.getByText('Uploading · 0 of 9 photos sent').waitFor();
  await capture('feed-draft-uploading');
});

test('blocked users', async ({ device, page, user, signUp, capture }) => {
  for (const displayName of [
    'Tom Frei',
    'Maximiliane Alexandra von Hohenberg-Zurbriggen de Fontaine',
  ]) {
    const { id } = (await signUp({ displayName })).user;
    await getData(user.api.PUT('/blocks/{id}', { params: { path: { id } } }));
  }
  await device.open('/settings/blocked', user);
  await page.getByText('Tom Frei').waitFor();
  await capture('blocked-users');
});

isolatedTest('report queue', async ({ device, page, signInSeeded, capture }) => {
  await device.open('/moderation/reports', await signInSeeded('moderator@example.com'));
  await page.getByText('Hidden from the feed').waitFor();
  await capture('reports');

  await page.getByRole('button', { name: 'Suspend: Post by Marc Perrin' }).click();
  await page.getByRole('button', { name: 'Suspend', exact: true }).click();
  await page.getByText('Account suspended').waitFor();
  await page.getByRole('tab', { name: 'Suspended' }).click();
  await page.getByRole('button', { name: /^Lift/ }).waitFor();
  await capture('reports-suspended');
});

const MODERATION_PATHS = /^\/(moderation\/|guide-applications)/;

for (const [name, path] of [
  ['moderation', '/moderation'],
  ['reports', '/moderation/reports'],
]) {
  test(`${name} while loading and failed`, async ({ device, page, signInSeeded, capture }) => {
    const releaseRequests = await device.holdRequests(MODERATION_PATHS);
    await device.open(path, await signInSeeded('moderator@example.com'));
    await page.getByRole('button', { name: 'Back' }).waitFor();
    await capture(`${name}-loading`);

    await device.failRequests(MODERATION_PATHS);
    await page.reload();
    releaseRequests();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture(`${name}-error`);
  });
}
