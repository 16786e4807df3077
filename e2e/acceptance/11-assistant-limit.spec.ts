import { expect, test } from '../support';
import { askInApp, askThroughApi } from '../support/assistant';

test('acceptance 11: the 31st question of a day shows the limit message', async ({
  device,
  page,
  user,
}) => {
  await askThroughApi(user, 29);
  await device.open('/assistant', user);
  await expect(page.getByText('1 question left today')).toBeVisible();
  await askInApp(page, 'When should we rope up on a glacier?');
  await expect(page.getByRole('heading', { name: 'Roping up on a glacier' })).toBeInViewport();

  await askInApp(page, 'How heavy should my pack be?');

  await expect(page.getByText('Not answered: no questions left today.')).toBeInViewport();
  await expect(page.getByText('Daily limit reached')).toBeVisible();
});
