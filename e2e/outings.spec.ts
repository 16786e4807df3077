import { expect, getData, test } from './support';
import { addPartner, findSummit, pickDateInDays, planOuting } from './support/outings';

test('an outing that was never opened opens from an offline cold start', async ({
  device,
  page,
  user,
}) => {
  await planOuting(user);
  await device.open('/outings', user);
  await page.getByTestId('outing-card').waitFor();
  await device.goOffline();
  await page.reload();

  await page.getByRole('button', { name: /^Mönch,/ }).click();

  await expect(page.getByText('Grindelwald station')).toBeVisible();
});

test('an outing planned offline is pending, and then syncs', async ({ device, page, user }) => {
  const summit = await findSummit(user, 'Mönch');
  await device.open(`/outing-editor?summitId=${summit.id}`, user);
  await pickDateInDays(device, 5);
  await device.goOffline();
  await page.getByRole('button', { name: 'Save outing' }).click();
  const pendingBadge = page.getByText('Pending').filter({ visible: true });
  await expect(pendingBadge).toBeVisible();

  await device.goOnline();

  await expect(pendingBadge).toBeHidden();
  expect((await getData(user.api.GET('/outings'))).items).toHaveLength(1);
});

test('a refused edit is corrected from Unsent changes', async ({ device, page, user, signUp }) => {
  const { id } = await planOuting(user, { maxParticipants: 2 });
  await device.open(`/outing-editor?outingId=${id}`, user);
  await page.getByRole('textbox', { name: 'Notes' }).fill('Bring poles');
  await device.goOffline();
  await page.getByRole('button', { name: 'Decrease maximum participants' }).click();
  await page.getByRole('button', { name: 'Save outing' }).click();
  await addPartner(user, await signUp(), id);
  await device.goOnline();

  await page.getByRole('button', { name: /1 change not saved/ }).click();
  await page.getByRole('button', { name: /^Edit:/ }).click();
  await page.getByRole('button', { name: 'Increase maximum participants' }).click();
  await page.getByRole('button', { name: 'Save outing' }).click();

  const getOuting = () => getData(user.api.GET('/outings/{id}', { params: { path: { id } } }));
  await expect.poll(getOuting).toMatchObject({ notes: 'Bring poles', maxParticipants: 2 });
});

test('cancelling needs a connection', async ({ device, page, user }) => {
  const { id } = await planOuting(user);
  await device.open(`/outings/${id}`, user);
  await page.getByRole('button', { name: 'More actions' }).click();
  await device.goOffline();

  await page.getByRole('button', { name: 'Cancel outing' }).click();

  await expect(page.getByText('Cancelling an outing needs a connection.')).toBeVisible();
});

test('an invited partner sees the meeting point once accepted', async ({
  device,
  page,
  user,
  signUp,
  createDevice,
}) => {
  const { id } = await planOuting(user, { visibility: 'private' });
  await device.open(`/outings/${id}`, user);
  await page.getByRole('button', { name: 'Invite' }).click();
  await page.getByRole('button', { name: 'Share invitation' }).click();
  const linkPath = /(\/invitation\/\w+)/.exec(await device.readSharedText())?.[1];
  await page.getByRole('button', { name: 'Close' }).click();
  const partnerDevice = await createDevice();
  await partnerDevice.open(linkPath, await signUp({ displayName: 'Jonas Berger' }));
  await partnerDevice.page.getByRole('button', { name: 'Ask to join' }).click();
  await partnerDevice.page.getByText('Shown once you are accepted').waitFor();

  await page.getByRole('button', { name: 'Accept Jonas Berger' }).click();

  await expect(partnerDevice.page.getByText('Grindelwald station')).toBeVisible();
});
