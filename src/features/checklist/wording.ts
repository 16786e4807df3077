import type { GearWarning } from '@/features/gear';
import { getFirstDay, type Outing } from '@/features/outings';
import { formatWeekdayDate } from '@/lib/calendarDate';
import { formatCount } from '@/lib/text';

import { findPartnerName, type ChecklistPlan } from './plan';

/** Returns "Weissmies · Sat 17 Jul". */
export function formatOutingTitle(outing: Outing): string {
  return `${outing.summit.name} · ${formatWeekdayDate(getFirstDay(outing))}`;
}

/** Returns "×4", or undefined for a single item. */
export function formatQuantity(quantity: number): string | undefined {
  return quantity > 1 ? `×${quantity}` : undefined;
}

export function formatAttentionCount(warningCount: number): string {
  return `${formatCount(warningCount, 'item needs', 'items need')} attention`;
}

const WARNING_PHRASES = [
  ['expired', 'expired', 'expired'],
  ['retire', 'marked retire', 'marked retire'],
  ['expiresBeforeOutingEnds', 'expires before the outing ends', 'expire before the outing ends'],
] as const;

/** Returns "1 expired, 2 marked retire". */
export function describeWarnings(warnings: readonly GearWarning[]): string {
  return WARNING_PHRASES.flatMap(([kind, singular, plural]) => {
    const count = warnings.filter((warning) => warning.kind === kind).length;
    return count > 0 ? formatCount(count, singular, plural) : [];
  }).join(', ');
}

/** Returns "Jonas", "You, carried by Jonas" or "Jonas, carried by you". */
export function describeOwnership(
  plan: ChecklistPlan,
  { ownerId, carrierId }: { ownerId: string; carrierId: string },
): string {
  const ownerName = findPartnerName(plan, ownerId) ?? 'You';
  if (carrierId === ownerId) return ownerName;
  return `${ownerName}, carried by ${findPartnerName(plan, carrierId) ?? 'you'}`;
}
