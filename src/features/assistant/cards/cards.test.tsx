import { screen, userEvent } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { createTurnPair, QUOTA } from '@/testing/assistantFixtures';
import { buildStoredEntry } from '@/testing/checklistFixtures';
import { createPage } from '@/testing/fakeApi';
import { createGearItem } from '@/testing/gearFixtures';
import { buildOuting, TEST_SUMMIT } from '@/testing/outingFixtures';
import { renderApp } from '@/testing/renderApp';

const outing = buildOuting({ meetingPoint: 'Saas-Grund lift' });
const helmet = createGearItem({ name: 'Red helmet', gearType: 'helmet', weightG: 300 });
const rope = createGearItem({ name: 'Old rope', weightG: 3000, expiresOn: '2020-01-01' });
const stove = createGearItem({ name: 'Gas stove', gearType: 'stove', weightG: 200 });

function renderCard(card: Schemas['AssistantCard'], outings = [outing]) {
  const { question, answer } = createTurnPair('first');
  const entries = [buildStoredEntry(rope), buildStoredEntry(stove, { packed: true, isTeam: true })];
  return renderApp({
    path: 'assistant',
    routes: {
      'GET /assistant/turns': createPage([{ ...answer, card }, question]),
      'GET /assistant/quota': QUOTA,
      'GET /gear': createPage([helmet, rope, stove]),
      'GET /outings': createPage(outings),
      [`GET /outings/${outing.id}/gear`]: createPage(entries),
      [`GET /summits/${TEST_SUMMIT.id}`]: TEST_SUMMIT,
    },
  });
}

test.each([
  ['gear_warnings', '1 item has a warning.'],
  ['missing_essentials', 'Red helmet'],
  ['unpacked_items', '1 of 2 items still to pack.'],
  ['pack_weight', 'Heaviest items'],
  ['team_gear', 'Gas stove'],
  ['meeting', 'Saas-Grund lift'],
  ['daylight', 'Daylight'],
] as const)('answers %s from the outing', async (intent, expected) => {
  await renderCard({ intent, outingId: outing.id });

  expect(await screen.findByText(expected, { exact: false })).toBeOnTheScreen();
});

test('lists the warnings of the whole inventory without an outing', async () => {
  await renderCard({ intent: 'gear_warnings' }, []);

  expect(await screen.findByRole('button', { name: /^Old rope, Expired/ })).toBeOnTheScreen();
});

test('lists what to bring for a summit and month', async () => {
  await renderCard({ intent: 'packing_list', summitId: TEST_SUMMIT.id, month: 2 });

  expect(await screen.findByText(`${TEST_SUMMIT.name} in February`)).toBeOnTheScreen();
});

test('answers for the outing that the user chooses', async () => {
  await renderCard({ intent: 'meeting' });

  await userEvent.press(await screen.findByRole('button', { name: RegExp(TEST_SUMMIT.name) }));

  expect(await screen.findByText('Saas-Grund lift')).toBeOnTheScreen();
});

test('offers to plan an outing if there is none', async () => {
  await renderCard({ intent: 'meeting' }, []);

  expect(await screen.findByRole('button', { name: 'Plan an outing' })).toBeOnTheScreen();
});
