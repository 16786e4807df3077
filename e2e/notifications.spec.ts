import { expect, test } from './support';
import { planOuting, requestToJoin } from './support/outings';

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

test('a mailed code resets the password and signs in', async ({
  device,
  page,
  user,
  server,
  request,
}) => {
  const { email } = user.user;
  async function readCode() {
    const response = await request.get(`${server.url}/dev/mail`, { params: { to: email } });
    const { items } = (await response.json()) as { items: { body: string }[] };
    return items.at(-1)?.body.match(/\d{8}/)?.[0] ?? '';
  }
  await device.open('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByText('Forgot password?').click();
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect.poll(readCode).not.toBe('');

  await page.getByRole('textbox', { name: 'Code' }).fill(await readCode());
  await page.getByRole('textbox', { name: 'New password' }).fill('a brand new password');
  await page.getByRole('button', { name: 'Change password' }).click();

  await expect(page.getByRole('tab', { name: /Messages/ })).toBeVisible();
});
