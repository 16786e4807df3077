import type { Schemas } from '@/api/types';

type NotificationPage = Schemas['NotificationPage'];

/** Marks `throughId` and all older notifications as read, as the server does. */
export function markPagesRead(pages: NotificationPage[], throughId: string): NotificationPage[] {
  const notifications = pages.flatMap((page) => page.items);
  const throughIndex = notifications.findIndex(({ id }) => id === throughId);
  if (throughIndex === -1) return pages;
  const newerUnread = notifications.slice(0, throughIndex).filter(({ isRead }) => !isRead);
  return pages.map((page) => ({
    ...page,
    unreadCount: newerUnread.length,
    items: page.items.map((item) => ({ ...item, isRead: !newerUnread.includes(item) })),
  }));
}
