import { test } from '../support';
import { findSummit, planOuting } from '../support/outings';

const NEAR_BEN_NEVIS = { latitude: 56.79955, longitude: -5.0036, accuracy: 8 };

test('emergency card', async ({ device, page, user, capture }) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(NEAR_BEN_NEVIS);
  await planOuting(user, { summitId: (await findSummit(user, 'Ben Nevis')).id });
  await device.open('/emergency', user);
  await page.getByRole('button', { name: 'Call 999', exact: true }).waitFor();
  await capture('emergency-card');

  await page.getByRole('button', { name: 'Other countries' }).scrollIntoViewIfNeeded();
  await capture('emergency-card-end');

  await page.getByRole('button', { name: 'Avalanche' }).click();
  await page.getByText('Someone is buried').waitFor();
  await capture('emergency-situation');
});

test('emergency card without a position', async ({ device, page, user, capture }) => {
  await device.open('/emergency', user);
  await page.getByText('What happened?').waitFor();
  await capture('emergency-card-no-position');
});
