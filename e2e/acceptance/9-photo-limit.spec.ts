import { expect, test } from '../support';
import { attachPhotos } from '../support/feed';

test('acceptance 9: the 11th photo is refused with a message', async ({ device, page, user }) => {
  await device.open('/feed', user);
  await page.getByRole('button', { name: 'New post' }).click();

  await attachPhotos(page, 11);

  await expect(
    page.getByText('A post can have up to 10 photos. 1 photo was left out.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(10);
});
