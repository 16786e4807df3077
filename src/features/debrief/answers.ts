import type { Entry, EntryOutcome } from '@/features/checklist';
import { isLoadBearing, type GearItem } from '@/features/gear';

/** What the user says about one entry. Without an `outcome` it was used as planned. */
export interface Answer {
  outcome?: EntryOutcome;
  /** Set only when the user corrects the entry's tick. */
  packed?: boolean;
  /** For the event that a fall or damage logs. */
  note: string;
  lostQuantity: number;
}

export function getSavedAnswer({ outcome }: Entry): Answer {
  return { outcome, note: '', lostQuantity: 1 };
}

/** Returns the outcomes that can apply to `entry`. What never went along was not unused. */
export function listOutcomes({ item }: Entry, isPacked: boolean): EntryOutcome[] {
  const canRunOut = item.isConsumable || item.gearType === 'first-aid-kit';
  const canHoldFall =
    isLoadBearing(item) || item.category === 'rope' || item.category === 'protection';
  const outcomes: (EntryOutcome | false)[] = [
    isPacked && 'unused',
    canHoldFall && 'fall',
    !item.isConsumable && 'damaged',
    canRunOut && 'used_up',
    'lost',
  ];
  return outcomes.filter((outcome) => outcome !== false);
}

export function isIncident(outcome: EntryOutcome | undefined): outcome is 'fall' | 'damaged' {
  return outcome === 'fall' || outcome === 'damaged';
}

/** Reports whether saving `outcome` changes the inventory. */
export function affectsInventory(outcome: EntryOutcome | undefined): boolean {
  return isIncident(outcome) || outcome === 'lost';
}

/** Reports whether `answer` needs saving. An incident always does, as its event may have been deleted. */
export function isAnswerChanged(entry: Entry, answer: Answer): boolean {
  return (
    answer.outcome !== entry.outcome || answer.packed !== undefined || isIncident(answer.outcome)
  );
}

export function getRemainingQuantity(item: GearItem, { lostQuantity }: Answer): number {
  return Math.max(item.quantity - lostQuantity, 0);
}

/** Says what saving `answer` will do. `item` is the entry's inventory item, if it has one. */
export function describeEffect(
  entry: Entry,
  item: GearItem | undefined,
  answer: Answer,
): string | undefined {
  if (isIncident(answer.outcome)) {
    if (item) return 'Every list says “Inspect before use” until it passes an inspection.';
    if (entry.item.acquisition === 'buy') return 'It joins your gear, marked “Inspect before use”.';
    return entry.item.acquisition && 'Tell its owner when you give it back.';
  }
  if (answer.outcome === 'lost' && item) {
    const remainingQuantity = getRemainingQuantity(item, answer);
    return remainingQuantity === 0
      ? 'It leaves your gear, kits and planned outings.'
      : `Lost ${answer.lostQuantity}. You have ${remainingQuantity} left.`;
  }
  return answer.outcome === 'used_up' && item
    ? 'Your next checklist reminds you to restock.'
    : undefined;
}
