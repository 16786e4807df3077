import { getData, test } from '../support';
import { findSummitId } from '../support/guides';
import { waitForMap } from '../support/map';

test('summit detail', async ({ device, page, signInSeeded, capture }) => {
  const lena = await signInSeeded();
  const { items } = await getData(
    lena.api.GET('/summits', { params: { query: { q: 'Weissmies' } } }),
  );
  const releaseRequests = await device.holdRequests(/^\/summits/);
  await device.open(`/summits/${items[0]?.id}`, lena);
  await page.getByRole('button', { name: 'Back' }).waitFor();
  await capture('summit-loading');

  releaseRequests();
  await waitForMap(page);
  await capture('summit');

  await page.getByRole('button', { name: /Show all grades$/ }).click();
  await page.getByText('Extremely difficult').filter({ visible: true }).waitFor();
  await capture('summit-grades');
});

test('summit catalog and editor', async ({ device, page, signInSeeded, capture }) => {
  await device.open('/moderation/summits', await signInSeeded('moderator@example.com'));
  await page.getByRole('button', { name: /^Aconcagua/ }).waitFor();
  await capture('summit-catalog');

  await page.getByRole('button', { name: 'Add summit' }).click();
  await page.getByRole('button', { name: 'Save summit' }).click();
  await page.getByText('Enter the summit’s name.').waitFor();
  await capture('summit-editor-invalid');

  const values = {
    Name: 'Cervino',
    Region: 'Pennine Alps, Italy',
    'Altitude in meters': '4476',
    Latitude: '45.9763',
    Longitude: '7.6575',
  };
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  await page.getByText('Another summit is within 200 m').waitFor();
  await waitForMap(page);
  await capture('summit-editor');
});

test('summit detail that fails', async ({ device, page, user, capture }) => {
  const summitId = await findSummitId(user, 'Weissmies');
  await device.failRequests(/^\/summits/);
  await device.open(`/summits/${summitId}`, user);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('summit-error');
});
