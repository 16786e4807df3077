import { expect, test } from '../support';
import { addPartner, planOuting } from '../support/outings';

test('acceptance 4: joining a full outing is refused', async ({ device, page, user, signUp }) => {
  const organizer = await signUp();
  const outing = await planOuting(organizer, { maxParticipants: 2 });
  await addPartner(organizer, await signUp(), outing.id);
  await device.open(`/outings/${outing.id}`, user);

  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(page.getByText('Outing full')).toBeVisible();
});
