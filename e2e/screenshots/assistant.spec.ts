import { getData, isolatedTest, test } from '../support';
import { askInApp, askThroughApi } from '../support/assistant';

test('conversation', async ({ device, page, user, capture }) => {
  await device.open('/assistant', user);
  await page.getByText('Ask before you go').waitFor();
  await capture('assistant-empty');

  const release = await device.holdRequests('/assistant');
  await askInApp(page, 'When should we rope up on a glacier?');
  await capture('assistant-waiting');
  await release();
  await page.getByText('Ask next').waitFor();
  await capture('assistant-answer');

  await askInApp(page, 'my partner is confused and stumbling at 4500m');
  await page.getByText('Altitude sickness', { exact: true }).waitFor();
  await capture('assistant-emergency');

  await device.goOffline();
  await page.getByText('Questions need a connection.').waitFor();
  await capture('assistant-offline');
});

test('summit', async ({ device, page, user, capture }) => {
  const { items } = await getData(
    user.api.GET('/summits', { params: { query: { q: 'Weissmies' } } }),
  );
  await device.open(`/assistant?summitId=${items[0]?.id}`, user);
  await page.getByRole('button', { name: 'How hard is Weissmies?' }).click();
  await page.getByText('Ask next').waitFor();
  await capture('assistant-summit');
});

test('limit', async ({ device, page, user, capture }) => {
  await askThroughApi(user, 30);
  await device.open('/assistant', user);
  await askInApp(page, 'How heavy should my pack be?');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('assistant-limit');
});

test('loading and error', async ({ device, page, user, capture }) => {
  const release = await device.holdRequests('/assistant/turns');
  await device.open('/assistant', user);
  await capture('assistant-loading');
  await release();
  await page.getByText('Ask before you go').waitFor();

  await device.failRequests('/assistant');
  await askInApp(page, 'How heavy should my pack be?');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('assistant-error');
});

const CARD_QUESTIONS = [
  ['weight', 'How heavy is my pack for my next outing?', 'Heaviest items'],
  ['missing', 'What am I missing?', 'Missing essentials'],
  ['unpacked', 'What have I not packed yet?', 'Not yet packed'],
  ['team', 'Who brings what?', 'Who brings what'],
  ['meeting', 'When and where are we meeting?', 'When and where to meet'],
  ['daylight', 'How much daylight will we have?', 'Daylight'],
  ['warnings', 'Which of my gear is expired?', 'Gear warnings'],
  ['choice', 'Who brings what for Kilimanjaro?', 'Which outing do you mean?'],
  ['packing-list', 'What should I bring for Ben Nevis in February?', 'What to bring'],
  ['unsure', 'which drone takes the sharpest glacier photographs', 'Did you mean'],
] as const;

isolatedTest('answers from my data', async ({ device, page, signInSeeded, capture }) => {
  isolatedTest.slow();
  await device.open('/assistant', await signInSeeded());
  for (const [name, question, heading] of CARD_QUESTIONS) {
    await askInApp(page, question);
    await page
      .getByText(RegExp(`^${heading.replace('?', '')}`))
      .last()
      .waitFor();
    await page.getByRole('button', { name: 'Stop' }).waitFor({ state: 'hidden' });
    await capture(`assistant-${name}`);
  }
});
