import { createMessage } from '@/testing/chatFixtures';
import { TEST_CLIMBER } from '@/testing/outingFixtures';

import { buildMessageRows } from './buildMessageRows';

const buildRows = (messages, writes = []) => buildMessageRows(messages, writes, TEST_CLIMBER.id);

test('each day starts with a separator', () => {
  const rows = buildRows([
    createMessage(3, { sentAt: '2026-07-03T12:00:00Z' }),
    createMessage(2),
    createMessage(1),
  ]);
  expect(rows.map(({ kind }) => kind)).toEqual(['stored', 'day', 'stored', 'stored', 'day']);
});

test('a pause of more than five minutes starts a new group', () => {
  const rows = buildRows([
    createMessage(3, { sentAt: '2026-07-01T12:11:00Z' }),
    createMessage(2, { sentAt: '2026-07-01T12:05:00Z' }),
    createMessage(1),
  ]);
  expect(rows.slice(0, 3)).toMatchObject([
    { isFirstInGroup: true, isLastInGroup: true },
    { isFirstInGroup: false, isLastInGroup: true },
    { isFirstInGroup: true, isLastInGroup: false },
  ]);
});

test('a queued message that the server already has is shown once', () => {
  const writes = ['message-1', 'unsent'].map((id) => ({ payload: { id } }));
  const rows = buildRows([createMessage(1, { author: TEST_CLIMBER })], writes);
  expect(rows.map(({ kind }) => kind)).toEqual(['unsent', 'stored', 'day']);
});
