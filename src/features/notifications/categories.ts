import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui';

export type Category = Schemas['NotificationCategory'];
export type OptionalCategory = Exclude<Category, 'account'>;

export const CATEGORY_ICONS: Record<Category, IconName> = {
  join_requests: 'person-add-outline',
  request_answers: 'mail-open-outline',
  outing_changes: 'calendar-outline',
  team_gear: 'rope',
  bookings: 'ribbon-outline',
  comments: 'chatbubble-outline',
  messages: 'chatbubbles-outline',
  account: 'shield-checkmark-outline',
};

export const CATEGORY_LABELS: Record<OptionalCategory, { title: string; subtitle: string }> = {
  join_requests: { title: 'Join requests', subtitle: 'Someone asks to join your outing' },
  request_answers: { title: 'Answers to your requests', subtitle: 'You’re accepted or declined' },
  outing_changes: { title: 'Changes of plan', subtitle: 'An outing is moved or cancelled' },
  team_gear: { title: 'Team gear', subtitle: 'Who brings or carries it changes' },
  bookings: { title: 'Guide bookings', subtitle: 'Requests, answers and changes' },
  comments: { title: 'Comments', subtitle: 'Someone comments on your climb' },
  messages: { title: 'Messages', subtitle: 'An email after 15 unread minutes' },
};

export const OPTIONAL_CATEGORIES = Object.keys(CATEGORY_LABELS) as OptionalCategory[];
