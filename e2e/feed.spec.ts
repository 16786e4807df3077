import { expect, getData, test } from './support';
import { attachPhotos, createPost, findSummitId } from './support/feed';

test('a failed upload waits as a draft across a restart, then appears with its photo', async ({
  device,
  page,
  user,
}) => {
  await device.open(`/composer?summitId=${await findSummitId(user, 'Dom')}`, user);
  const restoreUploads = await device.failRequests('/media', { status: 503 });
  await attachPhotos(page, 2);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Sent on the second attempt');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByTestId('draft')).toContainText('Upload failed');

  await page.reload();
  await expect(page.getByTestId('draft').getByRole('button', { name: 'Retry' })).toBeVisible();
  await restoreUploads();

  const post = page.getByTestId('post').filter({ hasText: 'Sent on the second attempt' });
  await expect(post).toBeInViewport({ timeout: 35_000 });
  await expect(post.locator('img').first()).toHaveJSProperty('naturalWidth', 900);
});

test('a like and a comment made offline reach the server on reconnect', async ({
  device,
  page,
  user,
  signUp,
}) => {
  const { id } = await createPost(await signUp(), 'Firm snow');
  await device.open(`/posts/${id}`, user);
  await page.getByText(/No comments yet/).waitFor();
  await device.goOffline();

  await page.getByRole('button', { name: 'Like, 0 likes' }).click();
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('Congratulations!');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByTestId('comment')).toContainText('Pending');
  await device.goOnline();

  await expect
    .poll(() => getData(user.api.GET('/posts/{id}', { params: { path: { id } } })))
    .toMatchObject({ likeCount: 1, commentCount: 1 });
});

test('an author deletes their post from its screen', async ({ device, page, user }) => {
  await createPost(user, 'Posted by mistake');
  await device.open('/feed', user);
  await page.getByRole('button', { name: 'Posted by mistake' }).click();

  await page.getByRole('button', { name: /^Options for the post/ }).click();
  await page.getByRole('button', { name: 'Delete post' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
  await expect(page.getByText('Posted by mistake')).toHaveCount(0);
});
