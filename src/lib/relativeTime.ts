import { countDaysBetween, formatDate, getToday, type CalendarDate } from './calendarDate';
import { formatCount } from './text';

const MS_PER_MINUTE = 60_000;

/** Returns "Today", "Tomorrow", "Yesterday", "In 26 days" or "3 days ago". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  const distance = formatCount(Math.abs(dayCount), 'day');
  return dayCount > 0 ? `In ${distance}` : `${distance} ago`;
}

/** Describes a past `instant`: "Just now", "3 hours ago", "Yesterday", and from a week "12 Jun". */
export function formatRelativeTime(instant: string | Date, now: Date): string {
  const past = new Date(instant);
  const minuteCount = Math.floor((now.getTime() - past.getTime()) / MS_PER_MINUTE);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${formatCount(minuteCount, 'minute')} ago`;
  if (minuteCount < 24 * 60) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  const date = getToday(past);
  const today = getToday(now);
  return countDaysBetween(date, today) < 7
    ? formatRelativeDate(date, today)
    : formatDate(date, today);
}
