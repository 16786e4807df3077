import type { Page } from '@/api/pagination';
import type { Schemas } from '@/api/types';

import type { MembershipChange, Message, Thread } from './types';

/** Ignores a message that the thread already counts, so that an event and its ack count once. */
export function applyMessage(thread: Thread, message: Message, userId: string): Thread {
  if (thread.id !== message.threadId || message.sequence <= thread.lastSequence) return thread;
  return {
    ...thread,
    lastSequence: message.sequence,
    lastMessage: message,
    unreadCount: thread.unreadCount + (message.author.id === userId ? 0 : 1),
  };
}

export function applyRead(thread: Thread, read: Schemas['ReadEvent'], userId: string): Thread {
  if (thread.id !== read.threadId) return thread;
  const laterMessageCount = Math.max((thread.lastMessage?.sequence ?? 0) - read.sequence, 0);
  return {
    ...thread,
    unreadCount:
      read.userId === userId ? Math.min(thread.unreadCount, laterMessageCount) : thread.unreadCount,
    members: thread.members.map((member) =>
      member.user.id === read.userId
        ? { ...member, readSequence: Math.max(member.readSequence, read.sequence) }
        : member,
    ),
  };
}

export function applyMuting(thread: Thread, { threadId, changes }: MembershipChange): Thread {
  if (thread.id !== threadId || changes.isMuted === undefined) return thread;
  return { ...thread, isMuted: changes.isMuted };
}

/** Returns whether the thread's outing is completed or cancelled. */
export function isClosedOuting({ outing }: Thread): boolean {
  return outing?.status === 'completed' || outing?.status === 'cancelled';
}

/** An outing that its organizer never closes must not keep a user in its chat. */
export function canLeaveThread(thread: Thread, now: Date): boolean {
  const endsAt = thread.outing?.endsAt;
  return isClosedOuting(thread) || (endsAt !== undefined && new Date(endsAt) <= now);
}

/** Adds `message` to the newest page, in order of sequence, unless a page has it. */
export function insertMessage(pages: Page<Message>[], message: Message): Page<Message>[] {
  const [newestPage, ...olderPages] = pages;
  const isStored = pages.some((page) => page.items.some(({ id }) => id === message.id));
  if (!newestPage || isStored) return pages;
  const items = [message, ...newestPage.items].sort(
    (first, second) => second.sequence - first.sequence,
  );
  return [{ ...newestPage, items }, ...olderPages];
}

/** Orders threads by their last message, newest first. */
export function compareByActivity(first: Thread, second: Thread): number {
  return getActivityTime(second) - getActivityTime(first);
}

function getActivityTime({ lastMessage }: Thread): number {
  return lastMessage ? Date.parse(lastMessage.sentAt) : 0;
}
