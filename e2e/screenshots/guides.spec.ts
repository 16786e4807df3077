import { expect, test } from '../support';
import { fillApplication, GUIDE_EMAIL, MODERATOR_EMAIL } from '../support/guides';
import { expectMapCenter, searchMap, waitForMap } from '../support/map';

test('guides list and profile', async ({ capture, device, page, signInSeeded }) => {
  const releaseRequests = await device.holdRequests('/guides');
  await device.open('/guides', await signInSeeded());
  await page.getByRole('checkbox', { name: 'All' }).waitFor();
  await capture('guides-loading');
  await releaseRequests();
  await page.getByRole('button', { name: /^Marc Perrin/ }).waitFor();
  await capture('guides');

  await page.getByRole('button', { name: /^Ingrid/ }).click();
  await page.getByText('Certified guide').waitFor();
  await waitForMap(page);
  await capture('guide-profile');
});

test('the guides of a town', async ({ capture, device, page, user }) => {
  await device.open('/', user);
  await searchMap(page, 'Chamonix', /^Chamonix.*France/);
  await expectMapCenter(page, '45.92,6.87');
  await waitForMap(page);
  await capture('map-guides-of-a-town');
  await page.getByRole('button', { name: 'Guides nearby' }).click();
  await expect(page.getByRole('button', { name: / a day$/ }).first()).toHaveAccessibleName(
    /Chamonix/,
  );
  await capture('guides-from-map');
});

test('guides list that fails', async ({ capture, device, page, user }) => {
  await device.failRequests('/guides');
  await device.open('/guides', user);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('guides-error');
});

test('guide dashboard', async ({ capture, device, page, signInSeeded }) => {
  await device.open('/guide-dashboard', await signInSeeded(GUIDE_EMAIL));
  await page.getByRole('button', { name: /^Rosa Ferrari/ }).waitFor();
  await capture('guide-dashboard');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await capture('guide-calendar');
  await page.getByRole('button', { name: 'Edit guide profile' }).click();
  await page.getByRole('button', { name: 'Save' }).waitFor();
  await capture('guide-profile-editor');
});

test('application and its review', async ({
  capture,
  createDevice,
  device,
  page,
  signInSeeded,
  signUp,
}) => {
  await device.open('/guide-application', await signUp({ displayName: 'Vera Imboden' }));
  await page.getByRole('button', { name: 'Send application' }).click();
  await page.getByText('Add your guide certificate.').waitFor();
  await capture('guide-application-invalid');
  await fillApplication(page);
  await page.getByRole('button', { name: 'Send application' }).click();
  await page.getByText('Pending review').waitFor();
  await capture('guide-application-pending');

  const moderator = await createDevice();
  await moderator.open('/moderation', await signInSeeded(MODERATOR_EMAIL));
  const row = moderator.page.getByRole('button', { name: /^Vera Imboden/ });
  await row.waitFor();
  await capture('moderation', moderator.page);
  await row.click();
  await moderator.page.getByRole('button', { name: 'Verify' }).waitFor();
  await capture('moderation-application', moderator.page);
  await moderator.page.getByRole('button', { name: 'Reject', exact: true }).click();
  await moderator.page.getByRole('textbox', { name: 'Reason' }).fill('The diploma shows no name.');
  await capture('moderation-reject', moderator.page);
  await moderator.page.getByRole('button', { name: 'Reject application' }).click();

  await page.getByText('The diploma shows no name.').waitFor();
  await capture('guide-application-rejected');
});

test('guide dashboard states', async ({ capture, device, page, signInSeeded }) => {
  const restoreRequests = await device.failRequests('/bookings');
  const releaseRequests = await device.holdRequests('/bookings');
  await device.open('/guide-dashboard', await signInSeeded(GUIDE_EMAIL));
  await page.getByRole('tab', { name: 'Calendar' }).waitFor();
  await capture('guide-dashboard-loading');
  await releaseRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('guide-dashboard-error');
  await restoreRequests();
  await page.route('**/bookings?*', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('No requests waiting').waitFor();
  await device.goOffline();
  await page.getByText('answer requests').waitFor();
  await capture('guide-dashboard-empty-offline');
});
