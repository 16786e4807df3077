import { describeUnknownAge, type GearWarning } from '@/features/gear';
import { getConditions, getFirstDay, getOutingDifficulty, type Outing } from '@/features/outings';
import { formatWeekdayDate } from '@/lib/calendarDate';
import { ACTIVITY_TYPE_LABELS } from '@/lib/labels';
import { formatCount } from '@/lib/text';

import { allowsPartners, findPartnerName, type ChecklistPlan, type PlannedEntry } from './plan';
import { getWornQuantity } from './weights';

/** Returns "Weissmies · Sat 17 Jul". */
export function formatOutingTitle(outing: Outing): string {
  return `${outing.summit.name} · ${formatWeekdayDate(getFirstDay(outing))}`;
}

/** Returns "Sat 16 Jan · Snow", and only the date for an outing without snow or glacier. */
export function formatOutingSubtitle(outing: Outing): string {
  const { hasSnow, hasGlacier } = getConditions(outing);
  const terrain = (hasGlacier && 'Glacier') || (hasSnow && 'Snow');
  return [formatWeekdayDate(getFirstDay(outing)), terrain].filter(Boolean).join(' · ');
}

/** Returns "×4", or undefined for a single item. */
export function formatQuantity(quantity: number): string | undefined {
  return quantity > 1 ? `×${quantity}` : undefined;
}

export function formatAttentionCount(warningCount: number): string {
  return `${formatCount(warningCount, 'item needs', 'items need')} attention`;
}

export function formatUnweighedCount(unweighedCount: number): string {
  return `${formatCount(unweighedCount, 'item has', 'items have')} no weight yet`;
}

const WARNING_PHRASES: Record<GearWarning['kind'], string> = {
  retire: 'marked retire',
  expired: 'expired',
  expiresBeforeOutingEnds: 'expires before the outing ends',
  expiresSoon: 'expires soon',
  inspect: 'inspect before use',
  overdue: 'not returned yet',
  lent: 'lent out',
};

/** Returns "Glacier rope: expired". */
export function describeWarning({ itemName, kind }: ChecklistPlan['warnings'][number]): string {
  return `${itemName}: ${WARNING_PHRASES[kind]}`;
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

/** Returns "Team" or "Jonas carries it", and undefined for personal gear or a solo outing. */
export function describeTeamRole(plan: ChecklistPlan, entry: PlannedEntry): string | undefined {
  if (!entry.isTeam || !allowsPartners(plan.outing)) return undefined;
  const carrierName = findPartnerName(plan, entry.carrierId);
  return carrierName === undefined ? 'Team' : `${carrierName} carries it`;
}

/** Returns "You own 4" when more is planned than owned, and otherwise undefined. */
export function describeShortage(
  quantity: number,
  ownedQuantity: number | undefined,
): string | undefined {
  return ownedQuantity !== undefined && quantity > ownedQuantity
    ? `You own ${ownedQuantity}`
    : undefined;
}

/** Returns "Wearing 1 · You own 2", or undefined when there is nothing to remark. */
export function describeEntry(entry: PlannedEntry): string | undefined {
  const wornQuantity = getWornQuantity(entry);
  const remarks = [
    wornQuantity > 0 && (wornQuantity === entry.quantity ? 'Wearing' : `Wearing ${wornQuantity}`),
    describeShortage(entry.quantity, entry.ownedQuantity),
    describeUnknownAge(entry.item, entry.warning),
  ].filter(Boolean);
  return remarks.length > 0 ? remarks.join(' · ') : undefined;
}

/** Returns "Usual for alpinism at PD". Only alpinism is known by its grade. */
export function formatSuggestionsTitle(outing: Outing): string {
  const { activityType } = outing;
  const difficulty = getOutingDifficulty(outing);
  const grade = activityType === 'alpinism' && difficulty ? ` at ${difficulty}` : '';
  const suffix = activityType === 'rock' || activityType === 'ice' ? ' climbing' : '';
  return `Usual for ${ACTIVITY_TYPE_LABELS[activityType].toLowerCase()}${suffix}${grade}`;
}
