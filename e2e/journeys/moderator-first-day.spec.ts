import { expect, getData, isolatedTest, type TestUser } from '../support';
import { pressButton } from '../support/gear';
import { MODERATOR_EMAIL } from '../support/guides';

const SUMMIT_FIELDS = {
  Name: 'Triglav',
  Region: 'Julian Alps, Slovenia',
  'Altitude in meters': '2864',
  Latitude: '46.3783',
  Longitude: '13.8367',
};

async function removeAllSummits({ api }: TestUser): Promise<void> {
  for (;;) {
    const { items } = await getData(api.GET('/summits'));
    if (items.length === 0) return;
    await Promise.all(
      items.map(({ id }) => getData(api.DELETE('/summits/{id}', { params: { path: { id } } }))),
    );
  }
}

isolatedTest(
  'a moderator adds the first summit from the empty map',
  async ({ device, page, signInSeeded }) => {
    const moderator = await signInSeeded(MODERATOR_EMAIL);
    await removeAllSummits(moderator);
    await device.open('/', moderator);
    await pressButton(page, 'Open the summit catalog');
    await pressButton(page, 'Add the first summit');
    for (const [name, value] of Object.entries(SUMMIT_FIELDS)) {
      await page.getByRole('textbox', { name }).fill(value);
    }
    await page.getByRole('radio', { name: 'F', exact: true }).click();
    await page.getByRole('radio', { name: 'Mountaineering' }).click();
    await pressButton(page, 'Save summit');
    await page.getByText('Triglav saved').waitFor();
    await pressButton(page, 'Back');

    await expect(page.getByRole('button', { name: '1 summit here' })).toBeVisible();
  },
);

isolatedTest(
  'a moderator clears the report queue and verifies a guide',
  async ({ device, page, signInSeeded }) => {
    await device.open('/profile', await signInSeeded(MODERATOR_EMAIL));
    await pressButton(page, 'Moderation');
    await pressButton(page, /^Reports.*2 to review/);
    await pressButton(page, 'Remove: Post by Marc Perrin');
    await pressButton(page, 'Remove post');
    await pressButton(page, 'Dismiss: Comment by Jonas Keller');
    await pressButton(page, 'Dismiss');
    await page.getByText('All clear').waitFor();
    await pressButton(page, 'Back');
    await pressButton(page, /^Florian Gruber/);
    await pressButton(page, 'Verify');

    await expect(page.getByText('No pending applications')).toBeVisible();
    await expect(page.getByText('Nothing to review')).toBeVisible();
  },
);
