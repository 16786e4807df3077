import { expect, test } from './support';
import { waitForCode } from './support/mail';
import { planOuting, requestToJoin } from './support/outings';
import { signUpUnverifiedUser } from './support/users';

test('a join request appears in Activity and opens its outing', async ({
  device,
  page,
  user,
  signUp,
}) => {
  const outing = await planOuting(user);
  await device.open('/activity', user);
  await page.getByText('All quiet').waitFor();

  await requestToJoin(await signUp({ displayName: 'Jonas Berg' }), outing.id);
  await page.getByRole('button', { name: /^New, Jonas Berg/ }).click();

  await expect(page).toHaveURL(new RegExp(`/outings/${outing.id}`));
});

test('a mailed code resets the password and signs in', async ({ device, page, user, server }) => {
  const { email } = user.user;
  await device.open('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByText('Forgot password?').click();
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const code = await waitForCode(server.url, email, /reset code/);

  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('textbox', { name: 'New password' }).fill('a brand new password');
  await page.getByRole('button', { name: 'Change password' }).click();

  await expect(page.getByRole('tab', { name: /Messages/ })).toBeVisible();
});

test('a mistyped address is corrected and verified', async ({ device, page, server }) => {
  const user = await signUpUnverifiedUser(server.url);
  const email = `corrected-${user.user.email}`;
  await device.open('/settings', user);
  await page.getByRole('button', { name: /^Verify your email/ }).click();
  await page.getByRole('button', { name: 'Wrong address? Change it' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
  await page.getByRole('button', { name: 'Change email' }).click();

  const code = await waitForCode(server.url, email, /verification code/);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('button', { name: 'Verify', exact: true }).click();

  await expect(page.getByText('Email verified')).toBeVisible();
});
