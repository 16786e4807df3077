import { expect, test } from '../support';
import { createPost } from '../support/feed';

test('acceptance 12: deleting the account signs the user out and hides their posts', async ({
  device,
  page,
  user,
  signUp,
  createDevice,
}) => {
  const caption = `Last climb of ${user.user.id}`;
  const readerUser = await signUp();
  await createPost(readerUser, `First climb of ${readerUser.user.id}`);
  await createPost(user, caption);
  const reader = await createDevice();
  await reader.open('/feed', readerUser);
  await expect(reader.page.getByText(caption)).toBeVisible();

  await device.open('/settings', user);
  await page.getByRole('button', { name: 'Delete my account and data' }).click();
  await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
  await page.getByRole('button', { name: 'Delete my account', exact: true }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await reader.page.reload();
  await expect(reader.page.getByText(`First climb of ${readerUser.user.id}`)).toBeVisible();
  await expect(reader.page.getByText(caption)).toBeHidden();
});
