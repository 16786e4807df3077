import { isolatedTest, test } from '../support';
import { openLink, waitForMail } from '../support/homeContact';
import { planOuting, requestToJoin } from '../support/outings';

isolatedTest('seeded activity', async ({ device, page, signInSeeded, capture }) => {
  await device.open('/activity', await signInSeeded());
  await page.getByRole('button', { name: /^New,/ }).first().waitFor();
  await capture('activity');

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: /^Comments/ }).click();
  await capture('notification-settings');

  await device.goOffline();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Earlier').waitFor();
  await capture('activity-offline');
});

test('loading, failed and empty activity', async ({ device, page, user, capture }) => {
  const restoreRequests = await device.failRequests('/notifications');
  const releaseRequests = await device.holdRequests('/notifications');
  await device.open('/activity', user);
  await page.getByRole('heading', { name: 'Activity' }).waitFor();
  await capture('activity-loading');

  releaseRequests();
  await page.getByText('Something went wrong on our side.').waitFor();
  await capture('activity-error');

  await restoreRequests();
  await page.reload();
  await page.getByText('All quiet').waitFor();
  await capture('activity-empty');
});

test('password reset', async ({ device, page, capture }) => {
  await device.open('/');
  await page.getByRole('textbox', { name: 'Email' }).fill('robin@example.com');
  await page.getByText('Forgot password?').click();
  await page.getByText('Reset your password').waitFor();
  await capture('password-reset');

  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill('12345678');
  await page.getByRole('textbox', { name: 'New password' }).fill('a brand new password');
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByText('This code is wrong').waitFor();
  await capture('password-reset-code');
});

test('unsubscribe page', async ({ page, server, user, signUp, capture }) => {
  const outing = await planOuting(user);
  await requestToJoin(await signUp(), outing.id);
  const { body } = await waitForMail(server.url, user.user.email, /join/);
  await openLink(page, body.slice(body.indexOf('Unsubscribe')));
  await capture('page-unsubscribe');

  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await page.getByText('You are unsubscribed').waitFor();
  await capture('page-unsubscribed');
});
