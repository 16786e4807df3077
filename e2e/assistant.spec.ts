import { randomUUID } from 'node:crypto';

import { expect, getData, test } from './support';
import { askInApp, askThroughApi } from './support/assistant';
import { getInstantInDays, planOuting } from './support/outings';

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

  await expect(page.getByRole('button', { name: 'Call 112', exact: true })).toBeInViewport();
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

test('adds a missing essential to the checklist', async ({ device, page, user }) => {
  const helmet = { name: 'Red helmet', gearType: 'helmet', weightG: 300, quantity: 1 } as const;
  const body = { ...helmet, id: randomUUID(), category: 'protection', condition: 'good' } as const;
  await getData(user.api.POST('/gear', { body }));
  await planOuting(user, { activityType: 'alpinism' });
  await device.open('/assistant', user);
  await askInApp(page, 'What am I missing?');

  await page.getByRole('button', { name: /^Add to checklist/ }).click();
  await page.getByRole('button', { name: 'Open checklist' }).click();

  await expect(page.getByRole('checkbox', { name: /^Red helmet/ })).toBeVisible();
});

test('keeps the chosen outing for a follow-up', async ({ device, page, user }) => {
  await planOuting(user);
  await planOuting(user, { startAt: getInstantInDays(20), meetingPoint: 'Hut terrace' });
  await device.open('/assistant', user);
  await askInApp(page, 'Who brings what?');
  await page
    .getByRole('button', { name: /^Mönch,/ })
    .last()
    .click();

  await askInApp(page, 'Where do we meet?');

  await expect(page.getByText('Hut terrace').last()).toBeInViewport();
});

test('opens first aid offline after a restart', async ({ device, page, user }) => {
  await device.open('/emergency', user);
  await device.goOffline();
  await page.reload();

  await page.getByRole('button', { name: 'Heavy bleeding' }).click();

  await expect(page.getByRole('heading', { name: 'Stop the bleeding' })).toBeVisible();
});

test('scrolls the offered titles into view', async ({ device, page, user }) => {
  await askThroughApi(user, 2);
  await device.open('/assistant', user);

  await askInApp(page, 'which drone takes the sharpest glacier photographs');

  await expect(page.getByRole('heading', { name: 'Did you mean' })).toBeInViewport();
});
