import { getToday, type CalendarDate } from '@/lib/calendarDate';
import type { QueuedWrite } from '@/sync';

import type { Message, OutgoingMessage } from './types';

/** One author's messages form a group while they are at most this far apart. */
const GROUP_GAP_MS = 5 * 60_000;

export interface StoredMessageRow {
  kind: 'stored';
  key: string;
  message: Message;
  isOwn: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  /** Set on the user's newest message. */
  hasReadState: boolean;
}

export interface UnsentMessageRow {
  kind: 'unsent';
  key: string;
  write: QueuedWrite<OutgoingMessage>;
  isLast: boolean;
}

export type MessageRow =
  StoredMessageRow | UnsentMessageRow | { kind: 'day'; key: string; date: CalendarDate };

function getDay(message: Message): CalendarDate {
  return getToday(new Date(message.sentAt));
}

function isSameGroup(older: Message | undefined, newer: Message | undefined): boolean {
  return (
    older !== undefined &&
    older.author.id === newer?.author.id &&
    // A delayed message shows times of its own.
    !older.writtenAt &&
    !newer.writtenAt &&
    getDay(older) === getDay(newer) &&
    Date.parse(newer.sentAt) - Date.parse(older.sentAt) <= GROUP_GAP_MS
  );
}

/**
 * Returns the rows of an inverted list, newest first. `messages` is newest first too, and `writes`
 * is in queue order. A write whose message is stored already, as after a lost ack, has no row.
 */
export function buildMessageRows(
  messages: readonly Message[],
  writes: readonly QueuedWrite<OutgoingMessage>[],
  userId: string,
): MessageRow[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  const rows = writes
    .filter(({ payload }) => !storedIds.has(payload.id))
    .reverse()
    .map((write, index): MessageRow => ({
      kind: 'unsent',
      key: write.payload.id,
      write,
      isLast: index === 0,
    }));
  const newestOwnMessage = messages.find(({ author }) => author.id === userId);

  messages.forEach((message, index) => {
    const older = messages[index + 1];
    rows.push({
      kind: 'stored',
      key: message.id,
      message,
      isOwn: message.author.id === userId,
      isFirstInGroup: !isSameGroup(older, message),
      isLastInGroup: !isSameGroup(message, messages[index - 1]),
      hasReadState: message === newestOwnMessage,
    });
    const date = getDay(message);
    if (!older || getDay(older) !== date)
      rows.push({ kind: 'day', key: `day:${message.id}`, date });
  });
  return rows;
}
