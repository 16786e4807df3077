import { expect, getData, isolatedTest, test } from './support';
import { getInstantInHours, openLink, setHomeContact, waitForMail } from './support/homeContact';
import { planOuting } from './support/outings';

const SECONDS_PER_HOUR = 3600;

test('a contact who declines on the trip plan shows as no cover', async ({
  device,
  page,
  user,
  server,
  createDevice,
}) => {
  const outing = await planOuting(user);
  const contactEmail = `sam-${outing.id}@example.com`;
  await device.open(`/outings/${outing.id}`, user);
  await page.getByRole('button', { name: /^Add a home contact/ }).click();
  await page.getByRole('textbox', { name: 'Their name' }).fill('Sam');
  await page.getByRole('textbox', { name: 'Their email' }).fill(contactEmail);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Set the alarm' }).click();
  await expect(page.getByRole('button', { name: /^Sam is your home contact/ })).toBeVisible();

  const contactPage = (await createDevice()).page;
  await openLink(contactPage, (await waitForMail(server.url, contactEmail, /^Trip plan/)).body);
  await contactPage.getByText("I can't be the home contact").click();
  await contactPage.getByRole('button', { name: 'Decline' }).click();

  await expect(contactPage.getByRole('heading', { name: 'You have declined' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Sam declined, Nobody will be alerted/ }),
  ).toBeVisible();
});

isolatedTest(
  'an offline check-in becomes an all-clear after the overdue mail',
  async ({ device, page, user, server, advanceClock }) => {
    const outing = await planOuting(user, { startAt: getInstantInHours(1) });
    const { contactEmail } = await setHomeContact(user, outing.id, getInstantInHours(4));
    await advanceClock(2 * SECONDS_PER_HOUR);
    await device.open(`/outings/${outing.id}`, user);
    const card = page.getByTestId('alarm-card');
    await expect(card).toContainText('Sam is your home contact');

    await device.goOffline();
    await card.getByRole('button', { name: 'We’re down' }).click();
    await page.getByRole('button', { name: /^I’m down/ }).click();
    await expect(card).toContainText(/Your check-in has not been sent.*Sam will be alerted/);
    await advanceClock(3 * SECONDS_PER_HOUR);
    await waitForMail(server.url, contactEmail, /^Overdue/);
    await device.goOnline();

    await waitForMail(server.url, contactEmail, /^All clear/);
    await expect(
      page.getByRole('button', { name: /^You’re checked in, The alarm is off/ }),
    ).toBeVisible();
  },
);

test('a refused address shows its error beside the button', async ({ device, page, user }) => {
  await device.open(`/outings/${(await planOuting(user)).id}`, user);
  await page.getByRole('button', { name: /^Add a home contact/ }).click();
  await page.getByRole('textbox', { name: 'Their name' }).fill('Sam');
  await page.getByRole('textbox', { name: 'Their email' }).fill('sam@');
  await page.getByRole('textbox', { name: 'Note' }).fill('Orange jacket');

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Set the alarm' }).click();

  await expect(page.getByText('Enter a valid email address.').last()).toBeInViewport();
});

test('an edit of the note keeps an extension that this phone has not seen', async ({
  device,
  page,
  user,
}) => {
  const outing = await planOuting(user, { startAt: getInstantInHours(1) });
  await setHomeContact(user, outing.id, getInstantInHours(4));
  await device.open(`/outings/${outing.id}/home-contact`, user);
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Orange jacket');
  await device.holdRequests(/\/sync$|\/me\/safety-plans$/);
  const { alarmAt } = await getData(
    user.api.PATCH('/outings/{id}/safety-plan', {
      params: { path: { id: outing.id } },
      body: { alarmAt: getInstantInHours(6) },
    }),
  );

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(async () => (await getData(user.api.GET('/me/safety-plans'))).plans)
    .toMatchObject([{ note: 'Orange jacket', alarmAt }]);
});
