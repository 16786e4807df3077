import {
  findGearType,
  GEAR_CATEGORIES,
  GEAR_LIMITS,
  proposeGearType,
  type GearCategory,
  type GearEvent,
  type NewGearItem,
  type WarningFields,
} from '@/features/gear';
import type { CalendarDate } from '@/lib/calendarDate';
import { memoizeByIdentity } from '@/lib/memoize';
import { truncateCodePoints } from '@/lib/text';

import { parseExportedType } from './exportedType';
import { readCategory, type SheetItem } from './reader';

export type ItemFields = Omit<NewGearItem, 'id' | 'events'>;

/** An event that gets its id when it is saved. */
export type EventDraft = Pick<GearEvent, 'kind' | 'occurredOn' | 'note'>;

/** The item that a row becomes when it matches nothing. */
export interface ProposedItem {
  source: SheetItem;
  fields: ItemFields;
  events: EventDraft[];
  /** True when a column gives the type, and not just the name. */
  isTypeStated: boolean;
  /** The category, when the row names one of the app's own. */
  statedCategory?: GearCategory;
}

export const proposeItem = memoizeByIdentity(
  (source: SheetItem, today: CalendarDate): ProposedItem => {
    const statedType = readStatedType(source);
    const gearType = statedType === undefined ? inferType(source) : statedType;
    const statedCategory = GEAR_CATEGORIES.find(
      (category) => category === source.categoryText.toLowerCase(),
    );
    const { serialNumber, manufacturedOn, firstUsedOn, usageFrequency, lentTo, lentUntil } = source;
    const fields: ItemFields = {
      name: source.name,
      gearType,
      category: statedCategory ?? findGearType(gearType)?.category ?? inferCategory(source),
      weightG: source.weightG,
      quantity: Math.max(source.quantity, 1),
      condition: source.condition ?? (source.hasUnknownStatus ? 'worn' : 'good'),
      expiresOn: source.expiresOn,
      isConsumable: source.isConsumable ?? false,
      isWeightEstimated: source.isWeightEstimated ?? false,
      notes: source.notes,
      ...(serialNumber !== null && { serialNumber }),
      ...(manufacturedOn !== null && { manufacturedOn }),
      ...(firstUsedOn !== null && { firstUsedOn }),
      ...(usageFrequency !== null && { usageFrequency }),
      ...(lentTo !== null && { lentTo }),
      ...(lentUntil !== null && { lentUntil }),
    };
    const events = proposeEvents(source, gearType, today);
    return { source, fields, events, isTypeStated: Boolean(statedType), statedCategory };
  },
);

/** Returns what decides the warning of `item` once it is saved. */
export function getWarningFields({ fields, events }: ProposedItem): WarningFields {
  return { ...fields, needsInspection: events.some(({ kind }) => kind === 'inspection_requested') };
}

/** Returns the events that `source` gives to an item of `gearType`. */
export function proposeEvents(
  source: SheetItem,
  gearType: string | null,
  today: CalendarDate,
): EventDraft[] {
  const events: EventDraft[] = [];
  if (source.inspectedOn) {
    const kind = source.hasFailedInspection ? 'inspection_failed' : 'inspection_passed';
    events.push({ kind, occurredOn: source.inspectedOn });
  }
  const mayBearLoad = findGearType(gearType)?.isLoadBearing ?? true;
  const hasDoubt = mayBearLoad && source.unreadCells.length > 0;
  const reason =
    source.inspectionReason ??
    (hasDoubt ? `Not understood on import. ${source.unreadCells.join(' · ')}` : null);
  if (reason !== null) {
    const note = truncateCodePoints(reason, GEAR_LIMITS.eventNoteLength);
    events.push({ kind: 'inspection_requested', occurredOn: today, note });
  }
  return events;
}

/** Returns undefined when no column names a known type, and null for an export's untyped item. */
function readStatedType({ exportedType, typeText }: SheetItem): string | null | undefined {
  if (exportedType !== '') return parseExportedType(exportedType);
  return typeText === '' ? undefined : proposeGearType(typeText)?.id;
}

function isRegisterRow({ manufacturedOn, inspectedOn, serialNumber }: SheetItem): boolean {
  return (manufacturedOn ?? inspectedOn ?? serialNumber) !== null;
}

/** A register's category or heading is often the type, as in "Harnesses". */
function inferType(source: SheetItem): string | null {
  const nameType = proposeGearType(source.name);
  if (nameType || !isRegisterRow(source)) return nameType?.id ?? null;
  const headingType = proposeGearType(source.categoryText);
  return headingType?.isLoadBearing ? headingType.id : null;
}

/** An untyped row of a register goes to Protection, where the app asks what it is. */
function inferCategory(source: SheetItem): GearCategory {
  const category = readCategory(source.categoryText) ?? readCategory(source.typeText) ?? 'other';
  return category === 'other' && isRegisterRow(source) ? 'protection' : category;
}
