import { test } from '../support';
import { planOuting } from '../support/outings';
import { signUpUnverifiedUser } from '../support/users';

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

test('email verification', async ({ device, page, server, capture }) => {
  const user = await signUpUnverifiedUser(server.url);
  const outing = await planOuting(user);
  const prompt = page.getByRole('button', { name: /^Verify your email/ });
  await device.open('/profile', user);
  await prompt.waitFor();
  await capture('verify-email-profile');

  await device.open('/settings');
  await prompt.waitFor();
  await capture('verify-email-settings');

  await device.open(`/outings/${outing.id}`);
  await page.getByRole('button', { name: /^Add a home contact/ }).click();
  await prompt.waitFor();
  await capture('verify-email-home-contact');

  await prompt.click();
  await page.getByRole('textbox', { name: 'Code' }).fill('12345678');
  await page.getByRole('button', { name: 'Verify', exact: true }).click();
  await page.getByText('This code is wrong').waitFor();
  await capture('verify-email-code');

  await page.getByRole('button', { name: 'Wrong address? Change it' }).click();
  await page.getByRole('textbox', { name: 'Password' }).waitFor();
  await capture('verify-email-change');
});

test('deleted account', async ({ device, page, user, capture }) => {
  await device.open('/settings/delete', user);
  await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await page.getByText('Your account is deleted').waitFor();
  await capture('sign-in-deleted');
});
