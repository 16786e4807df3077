import { createMessage, createThread } from '@/testing/chatFixtures';
import { TEST_CLIMBER } from '@/testing/outingFixtures';

import { formatReadState, getShortName, getThreadTitle } from './formatters';

const createMember = (displayName, readSequence = 0) => ({
  user: { ...TEST_CLIMBER, id: displayName, displayName },
  readSequence,
});

test.each([
  [[0], 'Sent'],
  [[1], 'Read'],
  [[1, 0, 0], 'Read by Climber0'],
  [[1, 1, 0], 'Read by 2'],
  [[1, 1, 1], 'Read by all'],
])('read positions %j give "%s"', (readSequences, expected) => {
  const members = readSequences.map((sequence, index) => createMember(`Climber${index}`, sequence));
  expect(formatReadState(createThread({ members }), createMessage(1))).toBe(expected);
});

test('two members with one first name keep their full names', () => {
  const members = [createMember('Jonas Berg'), createMember('Jonas Keller')];
  expect(getShortName(createThread({ members }), members[0].user)).toBe('Jonas Berg');
});

test('a direct thread whose other member is gone names nobody', () => {
  const thread = createThread({ members: [{ user: TEST_CLIMBER, readSequence: 0 }] });
  expect(getThreadTitle(thread, TEST_CLIMBER.id)).toBe('Former member');
});
