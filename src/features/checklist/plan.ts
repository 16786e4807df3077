import {
  getGearWarning,
  type GearWarning,
  type Inventory,
  type WarningDates,
} from '@/features/gear';
import { getFirstDay, getLastDay, type Outing } from '@/features/outings';
import {
  computeLoad,
  selectPartnerGear,
  type Carrier,
  type Load,
  type TeamEntry,
  type TeamGear,
  type TeamMember,
} from '@/features/teamGear';
import type { CalendarDate } from '@/lib/calendarDate';
import { memoizeByIdentity } from '@/lib/memoize';
import type { QueuedWrite } from '@/sync';

import { applyEntryWrites } from './applyChecklistWrites';
import { getEntryId, toChecklistItem } from './entries';
import type { Entry } from './types';
import { hasEstimatedEntry, summarizeWeights, type WeightSummary } from './weights';

export interface PlannedEntry extends Entry {
  warning: GearWarning | null;
  /** Undefined when the item is not in the loaded inventory, or the outing is closed. */
  ownedQuantity: number | undefined;
  isPending: boolean;
}

export interface WarnedTeamEntry extends TeamEntry {
  warning: GearWarning | null;
}

/** Everything about a user's checklist except its ticks. */
export interface ChecklistPlan {
  outing: Outing;
  userId: string;
  /** True once the outing is completed or cancelled. */
  isReadOnly: boolean;
  warningDates: Required<WarningDates>;
  entries: PlannedEntry[];
  listedIds: ReadonlySet<string>;
  weights: WeightSummary;
  /** The other participants and the guests. The outing names them before their team gear has loaded. */
  otherCarriers: Carrier[];
  /** Those whose team gear has loaded. */
  partners: TeamMember[];
  partnerEntries: WarnedTeamEntry[];
  /** The warnings of `entries` and `partnerEntries`. */
  warnings: (GearWarning & { itemName: string })[];
}

export interface PlanSources {
  outing: Outing;
  userId: string;
  today: CalendarDate;
  cachedEntries: readonly Entry[];
  /** The unsent writes of this outing's checklist. */
  writes: readonly QueuedWrite[];
  inventory: Inventory | undefined;
  teamGear: TeamGear | undefined;
}

const NO_TEAM_GEAR: TeamGear = { members: [], entries: [] };

/** A planned outing shows the live inventory. A closed one shows its items as they were. */
export function buildPlan(sources: PlanSources): ChecklistPlan {
  const { outing, userId, today, teamGear = NO_TEAM_GEAR } = sources;
  const isReadOnly = outing.status !== 'planned';
  // The server copies the items when it learns that the outing is closed, and not before.
  const isFrozen = isReadOnly && outing.pendingWrite === undefined;
  const inventory = isFrozen ? undefined : sources.inventory;
  const firstDay = getFirstDay(outing);
  const lastDay = getLastDay(outing);
  // Gear that was valid on a past outing must not turn expired on that outing's list.
  const warningDates = { today: today > lastDay ? firstDay : today, firstDay, lastDay };

  const view = applyEntryWrites(sources.cachedEntries, sources.writes);
  const entries = view.rows
    .filter((entry) => !inventory?.deletedIds.has(entry.gearItemId))
    .map((entry): PlannedEntry => {
      const liveItem = inventory?.itemsById.get(entry.gearItemId);
      const item = liveItem ? toChecklistItem(liveItem) : entry.item;
      return {
        ...entry,
        item,
        warning: getGearWarning(liveItem ?? item, warningDates),
        ownedQuantity: liveItem?.quantity,
        isPending: view.pendingKeys.has(entry.gearItemId),
      };
    });

  const partnerGear = selectPartnerGear(teamGear, userId);
  const partnerEntries = partnerGear.entries.map((entry) => ({
    ...entry,
    warning: getGearWarning(entry.item, warningDates),
  }));
  return {
    outing,
    userId,
    isReadOnly,
    warningDates,
    entries,
    listedIds: new Set(entries.map(getEntryId)),
    weights: summarizeWeights(entries),
    otherCarriers: [
      ...outing.participants.filter(({ id }) => id !== userId),
      ...(outing.guests ?? []).map(({ id, name }) => ({ id, displayName: name, photoUrl: null })),
    ],
    partners: partnerGear.members,
    partnerEntries,
    warnings: [...entries, ...partnerEntries].flatMap(({ warning, item }) =>
      warning ? { ...warning, itemName: item.name } : [],
    ),
  };
}

export function countPacked(entries: readonly Entry[], packedIds: ReadonlySet<string>): number {
  return entries.filter((entry) => packedIds.has(entry.gearItemId)).length;
}

/** Returns the display name of a partner, or undefined for anyone else. */
export function findPartnerName(plan: ChecklistPlan, userId: string | null): string | undefined {
  // The team gear can name a partner before the outing has reloaded.
  const partner =
    plan.otherCarriers.find(({ id }) => id === userId) ??
    plan.partners.find(({ user }) => user.id === userId)?.user;
  return partner?.displayName;
}

/** Returns the partner who carries `entry`, or null if its owner does or that partner has left. */
export function getCarrierId(plan: ChecklistPlan, entry: Entry): string | null {
  return findPartnerName(plan, entry.carrierId) === undefined ? null : entry.carrierId;
}

/** Returns the user's own team entries, then the partners'. */
export function listTeamEntries(
  plan: ChecklistPlan,
  packedIds: ReadonlySet<string>,
): WarnedTeamEntry[] {
  const ownEntries = plan.entries
    .filter((entry) => entry.isTeam)
    .map((entry) => ({
      ...entry,
      ownerId: plan.userId,
      carrierId: getCarrierId(plan, entry) ?? plan.userId,
      packed: packedIds.has(entry.gearItemId),
    }));
  return [...ownEntries, ...plan.partnerEntries];
}

/** Returns what the user carries on the climb. Memoized, because a tick does not change it. */
export const getOwnLoad = memoizeByIdentity((plan: ChecklistPlan): Load =>
  computeLoad(plan.userId, plan.weights.totalG, listTeamEntries(plan, new Set())),
);

/** Reports whether the load of `member` includes an estimate, of their own or of what they carry. */
export function isLoadEstimated(
  member: Pick<TeamMember, 'isWeightEstimated'> & { userId: string },
  teamEntries: readonly TeamEntry[],
): boolean {
  const carriedEntries = teamEntries.filter((entry) => entry.carrierId === member.userId);
  return Boolean(member.isWeightEstimated) || hasEstimatedEntry(carriedEntries);
}

export function isOwnLoadEstimated(plan: ChecklistPlan): boolean {
  const member = { userId: plan.userId, isWeightEstimated: plan.weights.isEstimated };
  return isLoadEstimated(member, plan.partnerEntries);
}

/** Reports whether the outing has a seat for anyone else, without which team gear has no meaning. */
export function allowsPartners(outing: Outing): boolean {
  return outing.maxParticipants > 1;
}
