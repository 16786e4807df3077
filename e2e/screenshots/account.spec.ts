import { test } from '../support';

test('sign-in and sign-up', async ({ device, page, capture }) => {
  await device.open('/');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await capture('sign-in');

  await page.getByRole('textbox', { name: 'Email' }).fill('nobody@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('wrong password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('alert').waitFor();
  await capture('sign-in-error');

  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByText('Join Firnline').waitFor();
  await capture('sign-up');

  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByText('Choose your level.').waitFor();
  await capture('sign-up-invalid');
});
