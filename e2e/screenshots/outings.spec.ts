import { test } from '../support';
import {
  addPartner,
  findSummit,
  pickDateInDays,
  planOuting,
  requestToJoin,
} from '../support/outings';

const LONG_NAME = 'Maximiliane Alexandra von Hohenberg-Zurbriggen de la Fontaine'.slice(0, 60);

test('the Outings tab', async ({ device, page, signInSeeded, capture }) => {
  await device.open('/outings', await signInSeeded());
  await page.getByTestId('outing-card').first().waitFor();
  await capture('outings-upcoming');

  for (const [segment, name] of [
    ['Joined', 'outings-joined'],
    ['Open to join', 'outings-open'],
    ['Past', 'outings-past'],
  ] as const) {
    await page.getByRole('tab', { name: segment }).click();
    await page.getByTestId('outing-card').first().waitFor();
    await capture(name);
  }
  await page.getByRole('button', { name: /^Allalinhorn,/ }).click();
  await capture('outing-completed');
});

test('the Outings tab without outings', async ({ device, page, user, capture }) => {
  const releaseRequests = await device.holdRequests('/outings');
  await device.open('/outings', user);
  await page.getByRole('progressbar').first().waitFor();
  await capture('outings-loading');

  await releaseRequests();
  await page.getByText('Nothing planned yet').waitFor();
  await capture('outings-empty');

  await device.failRequests('/outings');
  await page.getByRole('tab', { name: 'Open to join' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('outings-error');
});

test("the organizer's outing", async ({ device, page, signInSeeded, capture }) => {
  await device.open('/outings', await signInSeeded());
  await page.getByRole('button', { name: /^Mönch,/ }).click();
  await page.getByRole('button', { name: /^Accept / }).waitFor();
  await capture('outing-organizer');

  await page.getByText(/^Night at the/).scrollIntoViewIfNeeded();
  await capture('outing-plan');

  await page.getByRole('button', { name: 'Invite' }).click();
  await capture('outing-invitation');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await capture('outing-menu');

  await page.getByRole('button', { name: /^Share trip plan/ }).click();
  await page.getByRole('button', { name: /^Expected return/ }).waitFor();
  await capture('outing-trip-plan');
});

test("someone else's outing", async ({ device, page, user, signUp, capture }) => {
  const organizer = await signUp({ displayName: LONG_NAME });
  const fullOuting = await planOuting(organizer, { maxParticipants: 2 });
  await addPartner(organizer, await signUp(), fullOuting.id);
  await device.open(`/outings/${fullOuting.id}`, user);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await page.getByText('Outing full').waitFor();
  await capture('outing-full');

  const openOuting = await planOuting(organizer);
  await requestToJoin(user, openOuting.id);
  await device.open(`/outings/${openOuting.id}`);
  await page.getByRole('button', { name: 'Withdraw request' }).waitFor();
  await capture('outing-requested');

  const privateOuting = await planOuting(organizer, { visibility: 'private' });
  const releaseRequests = await device.holdRequests(`/outings/${privateOuting.id}`);
  await device.open(`/outings/${privateOuting.id}`);
  await capture('outing-loading');

  await releaseRequests();
  await page.getByText('This outing isn’t available').waitFor();
  await capture('outing-unavailable');

  await device.open('/invitation/ABCDE23456');
  await page.getByRole('button', { name: 'Ask to join' }).click();
  await page.getByText(/open an outing/).waitFor();
  await capture('invitation-refused');
});

test('the outing editor', async ({ device, page, signUp, capture }) => {
  const user = await signUp({ level: 'beginner' });
  const summit = await findSummit(user, 'Matterhorn');
  await device.open(`/outing-editor?summitId=${summit.id}`, user);
  await pickDateInDays(device, -2);
  await page.getByRole('button', { name: 'Save outing' }).click();
  await capture('outing-editor-invalid');

  await pickDateInDays(device, 12);
  await page.getByText('Book a guide').scrollIntoViewIfNeeded();
  await capture('outing-editor');

  await device.goOffline();
  await page.getByRole('button', { name: 'Save outing' }).click();
  await page.getByRole('button', { name: 'Invite' }).waitFor();
  await capture('outing-pending');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Outings' }).click();
  await capture('outings-offline');
});

test("a summit's outings", async ({ device, page, signInSeeded, capture }) => {
  await device.open('/outings', await signInSeeded());
  await page.getByRole('button', { name: /^Mönch,/ }).click();
  await page.getByRole('button', { name: /Bernese Alps/ }).click();
  await page.getByTestId('recent-outing').last().scrollIntoViewIfNeeded();
  await capture('summit-outings');
});
