import { expect, test } from './support';

test('a new climber signs up and lands on the map', async ({ device, page }) => {
  await device.open('/');
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Nora Berg');
  await page.getByRole('textbox', { name: 'Email' }).fill(' Nora.Berg@Example.com ');
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse');
  await page.getByRole('radio', { name: 'Beginner' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');
});

test('signing out revokes the token', async ({ device, page, user, request, server }) => {
  await device.open('/settings', user);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  const headers = { Authorization: `Bearer ${user.token}` };
  await expect
    .poll(async () => (await request.get(`${server.url}/me`, { headers })).status())
    .toBe(401);
});

test('a slow server times out after 15 s with Retry', async ({ device, page, user }) => {
  await device.holdRequests('/auth/login');
  await device.open('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(user.user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse');
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByText('taking too long')).toBeVisible({ timeout: 25_000 });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});
