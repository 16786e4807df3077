import { expect, getData, test, type TestUser } from './support';
import { fetchEntries, getChecklistPath, getSheetButton, listItem } from './support/checklists';
import { fillField, listItems, pressButton } from './support/gear';
import { addPartner, planOuting, requestToJoin } from './support/outings';
import { addGuest, addPastPartners, removeParticipant } from './support/party';

const ROPE = { name: 'Blue rope', gearType: 'rope', category: 'rope', weightG: 2500 } as const;

function fetchTeam(user: TestUser, id: string) {
  return getData(user.api.GET('/outings/{id}/team-gear', { params: { path: { id } } }));
}

test('a guest added offline brings gear that a partner sees', async ({
  device,
  page,
  user,
  signUp,
}) => {
  const outing = await planOuting(user);
  const partner = await signUp();
  await addPartner(user, partner, outing.id);
  await device.open(`/outings/${outing.id}`, user);
  await page.getByRole('button', { name: /^Gear checklist/ }).waitFor();
  await page.waitForLoadState('networkidle');
  await device.goOffline();

  await pressButton(page, /^Add a guest/);
  await fillField(page, 'Name', 'Sam');
  await pressButton(page, 'Add guest');
  await pressButton(page, /^Gear checklist/);
  await page.getByRole('tab', { name: 'Team' }).click();
  await pressButton(page, 'Add a guest’s gear');
  await fillField(page, 'Name', 'Rope');
  await fillField(page, 'Weight of one', '3000');
  await pressButton(page, 'Add to team gear');
  await page.getByRole('button', { name: /^Rope, Sam/ }).waitFor();
  await device.goOnline();

  await expect
    .poll(async () => (await fetchTeam(partner, outing.id)).entries)
    .toMatchObject([{ item: { gearType: 'rope', weightG: 3000 } }]);
});

test('two taps hand team gear to a guest', async ({ device, page, user }) => {
  const outing = await planOuting(user);
  await addGuest(user, outing.id, 'Sam');
  await listItem(user, outing, ROPE, { isTeam: true });
  await device.open(`${getChecklistPath(outing)}?view=team`, user);

  await pressButton(page, /^Blue rope, You/);
  await page.getByRole('radio', { name: /^Sam/ }).click();

  await expect(page.getByText('You, carried by Sam')).toBeVisible();
  await expect.poll(async () => (await fetchEntries(user, outing))[0]?.carrierId).toBeTruthy();
});

test('the organizer requires the suggestions and reminds a partner', async ({
  device,
  page,
  user,
  signUp,
}) => {
  const outing = await planOuting(user);
  await addPartner(user, await signUp(), outing.id);
  await device.open(`${getChecklistPath(outing)}?view=team`, user);

  await pressButton(page, /^Set the required gear/);
  await pressButton(page, 'Suggestions');
  await pressButton(page, 'Save list');
  await pressButton(page, 'Remind 1 partner');

  await expect(page.getByText('Reminded 1 partner')).toBeVisible();
});

test('a past partner who is invited by name joins at once', async ({
  device,
  page,
  user,
  signUp,
}) => {
  const partner = await signUp({ displayName: 'Jonas Keller' });
  await addPastPartners(user, [partner]);
  const outing = await planOuting(user, { visibility: 'private' });
  await device.open(`/outings/${outing.id}`, user);
  await pressButton(page, 'Invite');
  await pressButton(page, 'Invite Jonas Keller');
  const params = { path: { id: outing.id } };
  await expect
    .poll(
      async () => (await partner.api.GET('/outings/{id}', { params })).data?.participationStatus,
    )
    .toBe('invited');

  const participation = await getData(partner.api.POST('/outings/{id}/participations', { params }));

  expect(participation.status).toBe('accepted');
});

test('Undo takes back a bulk addition and the gear that it created', async ({
  device,
  page,
  user,
}) => {
  const outing = await planOuting(user);
  await device.open(getChecklistPath(outing), user);
  await pressButton(page, 'Start with the essentials');
  await getSheetButton(page, /^I have all/).click();

  await pressButton(page, 'Undo');

  await expect(page.getByText('What goes in your pack?')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect.poll(() => listItems(user)).toEqual([]);
});

test("a removed partner's Team view closes", async ({ device, page, user, signUp }) => {
  const organizer = await signUp();
  const outing = await planOuting(organizer);
  await addPartner(organizer, user, outing.id);
  await device.open(`${getChecklistPath(outing)}?view=team`, user);
  await page.getByText('Who carries what').waitFor();

  await removeParticipant(organizer, user, outing.id);

  await expect(page.getByText('You’re not on this outing')).toBeVisible();
});

test('a refused Join shows the seats that were taken meanwhile', async ({
  device,
  page,
  user,
  signUp,
}) => {
  const organizer = await signUp();
  const outing = await planOuting(organizer, { maxParticipants: 2 });
  await device.open(`/outings/${outing.id}`, user);
  await page.getByText('1 / 2').waitFor();
  await addGuest(organizer, outing.id, 'Sam');

  await pressButton(page, 'Join');

  await expect(page.getByText('Outing full')).toBeVisible();
  await expect(page.getByText('2 / 2')).toBeVisible();
});

test('offline, the last seat goes to one requester', async ({ device, page, user, signUp }) => {
  const outing = await planOuting(user, { maxParticipants: 2 });
  await requestToJoin(await signUp({ displayName: 'Aiko' }), outing.id);
  await requestToJoin(await signUp({ displayName: 'Jonas' }), outing.id);
  await device.open(`/outings/${outing.id}`, user);
  await page.getByText('Asking to join').waitFor();
  await device.goOffline();

  await pressButton(page, 'Accept Aiko');

  await expect(page.getByRole('button', { name: 'Accept Jonas' })).toBeDisabled();
});

test('leaving closes the screens that only participants can open', async ({
  device,
  page,
  user,
  signUp,
}) => {
  const organizer = await signUp();
  const outing = await planOuting(organizer);
  await addPartner(organizer, user, outing.id);
  await device.open(`/outings/${outing.id}`, user);
  await pressButton(page, 'Group chat');
  await pressButton(page, 'Outing details');
  await pressButton(page, 'Leave');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Leave' }).click();
  await page.getByRole('button', { name: 'Join', exact: true }).waitFor();

  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', { name: /^Outings/ })).toBeVisible();
});
