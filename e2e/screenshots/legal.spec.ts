import { getData, test, type TestUser } from '../support';
import { MODERATOR_EMAIL } from '../support/guides';

async function suspendUser(moderator: TestUser, user: TestUser): Promise<void> {
  await moderator.api.POST('/reports', {
    body: { targetType: 'user', targetId: user.user.id, reason: 'Spam' },
  });
  const { items } = await getData(moderator.api.GET('/moderation/reports'));
  const id = items.find(({ targetId }) => targetId === user.user.id)?.id ?? '';
  await getData(
    moderator.api.POST('/moderation/reports/{id}/resolution', {
      params: { path: { id } },
      body: { action: 'suspend' },
    }),
  );
}

test('legal pages', async ({ page, server, capture }) => {
  for (const path of ['terms', 'privacy', 'contact']) {
    await page.goto(`${server.url}/${path}`);
    await capture(`page-${path}`);
  }
});

test('a suspended user deletes their account', async ({
  capture,
  device,
  page,
  signInSeeded,
  user,
}) => {
  await suspendUser(await signInSeeded(MODERATOR_EMAIL), user);
  await device.open('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(user.user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText('has been suspended').waitFor();
  await capture('sign-in-suspended');

  const popup = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  const webPage = await popup;
  await webPage.getByLabel('Email').fill(user.user.email);
  await webPage.getByLabel('Password').fill('wrong password');
  await webPage.getByRole('button').click();
  await webPage.getByRole('alert').waitFor();
  await capture('page-delete-account', webPage);

  await webPage.getByLabel('Password').fill(user.password);
  await webPage.getByRole('button').click();
  await webPage.getByText('Your account is deleted').waitFor();
  await capture('page-account-deleted', webPage);
});
