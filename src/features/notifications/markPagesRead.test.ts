import { markPagesRead } from './markPagesRead';

const pages = [
  { unreadCount: 5, items: ['newest', 'seen'].map((id) => ({ id, isRead: false })) },
  { unreadCount: 5, items: [{ id: 'oldest', isRead: false }] },
];

test('leaves only newer notifications unread', () => {
  expect(markPagesRead(pages, 'seen')).toMatchObject([
    { unreadCount: 1, items: [{ isRead: false }, { isRead: true }] },
    { items: [{ isRead: true }] },
  ]);
});

test('ignores an id that is not loaded', () => {
  expect(markPagesRead(pages, 'unknown')).toBe(pages);
});
