import type { Schemas } from '@/api/types';
import {
  countDaysBetween,
  formatDate,
  formatWeekdayDate,
  getToday,
  type CalendarDate,
} from '@/lib/calendarDate';
import { LEVEL_LABELS } from '@/lib/labels';
import { formatRelativeDate } from '@/lib/relativeTime';
import { formatCount } from '@/lib/text';
import { formatLocalTime, splitInstant } from '@/lib/zonedTime';

import type { Message, Thread } from './types';

type PublicUser = Schemas['PublicUser'];

/** Returns the other member of a direct thread, unless that account is gone. */
export function getPartner(thread: Thread, userId: string): PublicUser | undefined {
  if (thread.kind !== 'direct') return undefined;
  return thread.members.find(({ user }) => user.id !== userId)?.user;
}

/** Returns "Weissmies · 17 Jul" for an outing, and otherwise the other member's name. */
export function getThreadTitle(thread: Thread, userId: string): string {
  if (!thread.outing) return getPartner(thread, userId)?.displayName ?? 'Former member';
  const { summit, startAt } = thread.outing;
  return `${summit.name} · ${formatDate(splitInstant(startAt, summit.timeZone).date)}`;
}

/** Returns "Cancelled · Muted · 3 participants", or the other member's level. */
export function formatThreadSubtitle(thread: Thread, userId: string): string | undefined {
  const partner = getPartner(thread, userId);
  const parts = [
    thread.outing?.status === 'cancelled' && 'Cancelled',
    thread.isMuted && 'Muted',
    thread.outing && formatCount(thread.members.length, 'participant'),
    partner && LEVEL_LABELS[partner.level],
  ].filter((part) => typeof part === 'string');
  return parts.length > 0 ? parts.join(' · ') : undefined;
}

function getFirstName({ displayName }: PublicUser): string {
  return displayName.split(/\s/)[0] ?? displayName;
}

/** Returns the first name, or the full name if another member of the thread shares it. */
export function getShortName(thread: Thread, author: PublicUser): string {
  const firstName = getFirstName(author);
  const isAmbiguous = thread.members.some(
    ({ user }) => user.id !== author.id && getFirstName(user) === firstName,
  );
  return isAmbiguous ? author.displayName : firstName;
}

/** Returns the last message as one line, such as "You: Photo". */
export function formatPreview(thread: Thread, userId: string): string {
  if (!thread.lastMessage) return 'No messages';
  const { author, body, media } = thread.lastMessage;
  const placeholder = media ? 'Photo' : 'Removed message';
  const text = body === '' ? placeholder : body.replace(/\s+/g, ' ');
  if (author.id === userId) return `You: ${text}`;
  return thread.kind === 'outing' ? `${getShortName(thread, author)}: ${text}` : text;
}

/** Returns "Today", "Yesterday" or "Sat 17 Jul". */
export function formatDay(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(date, today);
  return dayCount === 0 || dayCount === 1
    ? formatRelativeDate(date, today)
    : formatWeekdayDate(date, today);
}

/** Returns the time of a message from today, "Yesterday", or its date. */
export function formatListTime({ sentAt }: Message, today: CalendarDate): string {
  const date = getToday(new Date(sentAt));
  if (date === today) return formatLocalTime(sentAt);
  return countDaysBetween(date, today) === 1 ? 'Yesterday' : formatDate(date, today);
}

/** Returns "Delayed · written 02:51, arrived 08:51", with the date if it was written on an earlier day. */
export function formatDelay(writtenAt: string, sentAt: string): string {
  const writtenOn = getToday(new Date(writtenAt));
  const sentOn = getToday(new Date(sentAt));
  const day = writtenOn === sentOn ? '' : `${formatDate(writtenOn, sentOn)} `;
  return `Delayed · written ${day}${formatLocalTime(writtenAt)}, arrived ${formatLocalTime(sentAt)}`;
}

/** Returns "Sent", "Read", "Read by Jonas", "Read by 2" or "Read by all". */
export function formatReadState(thread: Thread, message: Message): string {
  const recipients = thread.members.filter(({ user }) => user.id !== message.author.id);
  const readers = recipients.filter(({ readSequence }) => readSequence >= message.sequence);
  const [firstReader] = readers;
  if (!firstReader) return 'Sent';
  if (recipients.length === 1) return 'Read';
  if (readers.length === recipients.length) return 'Read by all';
  return `Read by ${readers.length === 1 ? getShortName(thread, firstReader.user) : String(readers.length)}`;
}

export function formatTyping(thread: Thread, typists: readonly PublicUser[]): string {
  const [typist] = typists;
  return typist && typists.length === 1
    ? `${getShortName(thread, typist)} is typing…`
    : `${String(typists.length)} people are typing…`;
}
