import { createMessage, createThread, TEST_THREAD_ID } from '@/testing/chatFixtures';
import { TEST_CLIMBER, TEST_PARTNER } from '@/testing/outingFixtures';

import { applyMessage, applyRead, insertMessage } from './threadUpdates';

const userId = TEST_CLIMBER.id;

test('a repeated message counts as one unread', () => {
  const once = applyMessage(createThread(), createMessage(2), userId);
  expect(applyMessage(once, createMessage(2), userId).unreadCount).toBe(2);
});

test('an own message is not unread', () => {
  const message = createMessage(2, { author: TEST_CLIMBER });
  expect(applyMessage(createThread(), message, userId).unreadCount).toBe(1);
});

test('a message that arrived after the read position stays unread', () => {
  const thread = applyMessage(createThread(), createMessage(2), userId);
  const read = { threadId: TEST_THREAD_ID, userId, sequence: 1 };
  expect(applyRead(thread, read, userId).unreadCount).toBe(1);
});

test('another member’s read moves only their position', () => {
  const read = { threadId: TEST_THREAD_ID, userId: TEST_PARTNER.id, sequence: 1 };
  expect(applyRead(createThread(), read, userId)).toMatchObject({
    unreadCount: 1,
    members: [{ readSequence: 0 }, { readSequence: 1 }],
  });
});

test('messages that arrive late or twice end up once, in order', () => {
  const messages = [3, 2, 3].map((sequence) => createMessage(sequence));
  const [page] = messages.reduce(insertMessage, [{ items: [createMessage(1)] }]);
  expect(page.items.map(({ sequence }) => sequence)).toEqual([3, 2, 1]);
});
