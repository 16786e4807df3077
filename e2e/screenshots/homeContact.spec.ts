import { isolatedTest, test } from '../support';
import { getChecklistPath } from '../support/checklists';
import { listWinterGear } from '../support/conditions';
import { getInstantInHours, openLink, setHomeContact } from '../support/homeContact';
import { addPartner, planOuting } from '../support/outings';

isolatedTest('a home contact', async ({ device, page, user, signUp, capture, advanceClock }) => {
  const outing = await planOuting(user, {
    startAt: getInstantInHours(1),
    routeName: 'Southeast ridge',
  });
  await addPartner(user, await signUp({ displayName: 'Jonas Berger' }), outing.id);
  await device.open(`/outings/${outing.id}`, user);
  await page.getByRole('button', { name: /^Add a home contact/ }).click();
  await capture('home-contact-editor');
  await page.getByRole('textbox', { name: 'Their name' }).fill('Sam');
  await page.getByRole('textbox', { name: 'Their email' }).fill('sam@example.com');
  await page.getByRole('button', { name: 'Continue' }).click();
  await capture('home-contact-preview');

  const { pageUrl } = await setHomeContact(user, outing.id, getInstantInHours(10));
  await advanceClock(2 * 3600);
  await device.open(`/outings/${outing.id}/home-contact`);
  await page.getByText('Sam is your home contact').waitFor();
  await capture('home-contact');

  await device.open(`/outings/${outing.id}`);
  await page.getByRole('button', { name: 'We’re down' }).waitFor();
  await capture('home-contact-outing');
  await device.goOffline();
  await page.getByRole('button', { name: 'We’re down' }).click();
  await capture('home-contact-check-in');
  await page.getByRole('button', { name: /^Only I am down/ }).click();
  await page.getByRole('button', { name: 'Send an SMS' }).waitFor();
  await capture('home-contact-unsent');

  await advanceClock(9 * 3600);
  await page.goto('about:blank');
  await device.goOnline();
  await page.goto(pageUrl);
  await capture('page-trip-plan');
});

test('shared pages', async ({ device, page, user, capture }) => {
  const outing = await planOuting(user);
  await listWinterGear(user, outing);
  await device.open(`/outings/${outing.id}`, user);
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByRole('button', { name: 'Share invitation' }).click();
  const invitation = await device.readSharedText();

  await device.open(getChecklistPath(outing));
  await page.getByRole('button', { name: 'Checklist options' }).click();
  await page.getByRole('button', { name: /^Share as a page/ }).click();
  await page.getByRole('button', { name: 'Share link' }).waitFor();
  await capture('checklist-share-page');
  await page.getByRole('button', { name: 'Share link' }).click();

  await openLink(page, await device.readSharedText());
  await capture('page-checklist');
  await openLink(page, invitation);
  await capture('page-invitation');
});
