import { expect, test } from './support';
import { askInApp, askThroughApi } from './support/assistant';

test('keeps the answer to a suggested prompt after a restart', async ({ device, page, user }) => {
  await device.open('/assistant', user);
  await page.getByRole('button', { name: 'How do I avoid altitude sickness?' }).click();
  await page.getByText('Ask next').waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Acclimatising' })).toBeVisible();
});

test('answers an emergency at the limit', async ({ device, page, user }) => {
  await askThroughApi(user, 30);
  await device.open('/assistant', user);

  await askInApp(page, 'my partner fell into a crevasse');

  await expect(page.getByRole('heading', { name: 'Call rescue now' })).toBeInViewport();
});

test('opens the emergency card offline', async ({ device, page, user }) => {
  await device.open('/assistant', user);
  await device.goOffline();

  await page.getByRole('button', { name: 'Emergency card' }).click();

  await expect(page.getByText('Alpine distress signal')).toBeVisible();
});

test('clears the conversation', async ({ device, page, user }) => {
  await askThroughApi(user, 1);
  await device.open('/assistant', user);
  await page.getByRole('heading', { name: 'Washing a rope' }).waitFor();

  await page.getByRole('button', { name: 'Assistant options' }).click();
  await page.getByRole('button', { name: 'Clear conversation' }).click();
  await page.getByRole('button', { name: 'Clear', exact: true }).click();

  await expect(page.getByText('Ask before you go')).toBeVisible();
});
