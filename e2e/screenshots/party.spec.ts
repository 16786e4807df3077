import { getData, test } from '../support';
import { getChecklistPath, listItem } from '../support/checklists';
import { fillField, pressButton, waitForSheet } from '../support/gear';
import { addPartner, planOuting, requestToJoin } from '../support/outings';
import { addGuest, addPastPartners, removeParticipant } from '../support/party';

test('the party of an outing', async ({ device, page, user, signUp, capture }) => {
  await addPastPartners(user, [
    await signUp({ displayName: 'Jonas Keller' }),
    await signUp({ displayName: 'Aiko Tanaka' }),
  ]);
  const outing = await planOuting(user);
  await addGuest(user, outing.id, 'Sam Reid');
  await requestToJoin(await signUp({ displayName: 'Marta Silva' }), outing.id);
  await device.open(`/outings/${outing.id}`, user);
  await page.getByText('Asking to join').waitFor();
  await capture('party-requests');

  await pressButton(page, 'Invite');
  await waitForSheet(page);
  await pressButton(page, 'Invite Aiko Tanaka');
  await capture('party-past-partners');

  await pressButton(page, 'Close');
  await page.getByText('Add a guest').scrollIntoViewIfNeeded();
  await capture('party-guests');

  await pressButton(page, /^Add a guest/);
  await capture('party-guest-sheet');
});

test('an invitee and a removed partner', async ({ device, page, user, signUp, capture }) => {
  const organizer = await signUp({ displayName: 'Jonas Keller' });
  await addPastPartners(organizer, [user]);
  const outing = await planOuting(organizer);
  await getData(
    organizer.api.PATCH('/outings/{id}/participations/{userId}', {
      params: { path: { id: outing.id, userId: user.user.id } },
      body: { status: 'invited' },
    }),
  );
  await device.open(`/outings/${outing.id}`, user);
  await page.getByText('Jonas Keller invited you.').waitFor();
  await capture('party-invited');

  await pressButton(page, 'Join');
  await page.getByRole('button', { name: 'Group chat' }).waitFor();
  await removeParticipant(organizer, user, outing.id);
  await page.getByText('The organizer removed you').waitFor();
  await capture('party-removed');
});

test('carriers and required gear', async ({ device, page, user, signUp, capture }) => {
  const outing = await planOuting(user);
  const partner = await signUp({ displayName: 'Jonas Keller' });
  await addPartner(user, partner, outing.id);
  await addGuest(user, outing.id, 'Sam Reid');
  const rope = { name: 'Blue rope', gearType: 'rope', category: 'rope', weightG: 2500 } as const;
  await listItem(user, outing, rope, { isTeam: true });
  await listItem(user, outing, { name: 'Helmet', gearType: 'helmet' });
  await listItem(partner, outing, { name: 'Helmet', gearType: 'helmet' });
  await listItem(partner, outing, { name: 'Harness', gearType: 'harness' });
  await device.open(`${getChecklistPath(outing)}?view=team`, user);
  await pressButton(page, /^Blue rope, You/);
  await capture('party-carrier');

  await page.getByRole('radio', { name: /^Sam/ }).click();
  await pressButton(page, 'Add a guest’s gear');
  await fillField(page, 'Name', 'First aid kit');
  await fillField(page, 'Weight of one', '300');
  await capture('party-guest-gear');

  await pressButton(page, 'Add to team gear');
  await page.getByText('Set the required gear').scrollIntoViewIfNeeded();
  await capture('party-team');

  await pressButton(page, /^Set the required gear/);
  await capture('party-required-empty');

  // A click would scroll the sheet out of position while it follows the restored viewport.
  await page.getByRole('button', { name: 'Suggestions', exact: true }).dispatchEvent('click');
  await capture('party-required-editor');

  await pressButton(page, 'Save list');
  await page.getByText('Listed: You, Jonas Keller').scrollIntoViewIfNeeded();
  await capture('party-required-status');

  await page.getByRole('tab', { name: 'My pack' }).click();
  await pressButton(page, /suggestions$/);
  await capture('party-required-suggestions');
});
