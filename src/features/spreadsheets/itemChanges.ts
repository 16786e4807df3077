import {
  getRetirement,
  hasFailedInspection,
  hasNotedIncident,
  isLoadBearing,
  listOpenIncidents,
  type GearItem,
} from '@/features/gear';
import type { CalendarDate } from '@/lib/calendarDate';
import { normalizeSearchText } from '@/lib/text';

import { proposeEvents, type EventDraft, type ItemFields, type ProposedItem } from './proposeItem';

export type FieldName = keyof ItemFields;
type FieldChanges = Partial<ItemFields>;

/** What a row would change in an owned item. */
export interface ItemChange {
  item: GearItem;
  fields: FieldChanges;
  events: EventDraft[];
}

/** Together these decide when an item retires, and whether it counts as safety gear. */
export const AGE_FIELDS: FieldName[] = [
  'gearType',
  'category',
  'expiresOn',
  'manufacturedOn',
  'firstUsedOn',
  'usageFrequency',
];

/**
 * Compares a row with the item that it matches. `removal` is the part that would remove or
 * postpone a warning, and `update` is the rest. A part that changes nothing is undefined.
 */
export function compareItem(
  proposal: ProposedItem,
  item: GearItem,
  today: CalendarDate,
): { update?: ItemChange; removal?: ItemChange } {
  const changedFields = filterFields(
    getStatedFields(proposal, item),
    (name, value) => value !== null && value !== undefined && value !== item[name],
  );
  const guardedNames = listGuardedFields(item, changedFields);
  // While a change of type is unticked, the item still bears load.
  const gearType = isLoadBearing(item) ? item.gearType : (changedFields.gearType ?? item.gearType);
  const rowEvents = proposeEvents(proposal.source, gearType, today);
  // A row that asks for an inspection cannot also clear the need for one.
  const isFlagged = rowEvents.some(({ kind }) => kind === 'inspection_requested');
  const events = rowEvents.filter(
    (event) => isNewEvent(item, event) && !(isFlagged && clearsIncident(item, event)),
  );

  const buildChange = (isRemoval: boolean): ItemChange | undefined => {
    const change = {
      item,
      fields: filterFields(changedFields, (name) => guardedNames.includes(name) === isRemoval),
      events: events.filter((event) => clearsIncident(item, event) === isRemoval),
    };
    return Object.keys(change.fields).length + change.events.length > 0 ? change : undefined;
  };
  return { update: buildChange(false), removal: buildChange(true) };
}

function filterFields(
  fields: FieldChanges,
  predicate: (name: FieldName, value: unknown) => boolean,
): FieldChanges {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => predicate(name as FieldName, value)),
  );
}

/** An empty cell states nothing, so it never erases a value. */
function getStatedFields(
  { source, fields, isTypeStated, statedCategory }: ProposedItem,
  item: GearItem,
): FieldChanges {
  const isRenamed = normalizeSearchText(fields.name) !== normalizeSearchText(item.name);
  const isRetyped = fields.gearType !== item.gearType && (isTypeStated || item.gearType === null);
  const hasType = isRetyped && fields.gearType !== null;
  const hasWeight = fields.weightG > 0;
  const isReweighed = hasWeight && fields.weightG !== item.weightG;
  // A failed inspection in its history, or a status that is not understood, keeps an item retired.
  const staysRetired =
    hasFailedInspection(item.events) || (item.condition === 'retire' && source.hasUnknownStatus);
  return {
    name: isRenamed ? fields.name : undefined,
    gearType: hasType ? fields.gearType : undefined,
    category: hasType ? fields.category : statedCategory,
    weightG: hasWeight ? fields.weightG : undefined,
    isWeightEstimated: isReweighed
      ? fields.isWeightEstimated
      : (source.isWeightEstimated ?? undefined),
    quantity: source.hasQuantity && source.quantity > 0 ? source.quantity : undefined,
    condition: staysRetired ? undefined : (source.condition ?? undefined),
    isConsumable: source.isConsumable ?? undefined,
    notes: item.notes.includes(fields.notes) ? undefined : fields.notes,
    serialNumber: fields.serialNumber,
    manufacturedOn: fields.manufacturedOn,
    firstUsedOn: fields.firstUsedOn,
    usageFrequency: fields.usageFrequency,
    expiresOn: fields.expiresOn,
    lentTo: fields.lentTo,
    lentUntil: fields.lentUntil,
  };
}

/** Returns the fields in which `changes` would remove or postpone a warning of `item`. */
export function listGuardedFields(item: GearItem, changes: FieldChanges): FieldName[] {
  const changedItem = { ...item, ...changes };
  const retiresOn = getRetirement(item)?.date;
  const nextRetiresOn = getRetirement(changedItem)?.date;
  const isPostponed =
    retiresOn !== undefined && (nextRetiresOn === undefined || nextRetiresOn > retiresOn);
  const losesChecks = isLoadBearing(item) && !isLoadBearing(changedItem);
  const losesNotedIncident = hasNotedIncident(item) && !hasNotedIncident(changedItem);
  return [
    ...(isPostponed || losesChecks ? AGE_FIELDS : []),
    ...(item.condition === 'retire' ? ['condition' as const] : []),
    ...(losesNotedIncident ? ['notes' as const] : []),
    ...(item.lentUntil ? ['lentUntil' as const] : []),
  ];
}

function isNewEvent(item: GearItem, { kind, occurredOn }: EventDraft): boolean {
  if (kind === 'inspection_requested') return !item.needsInspection;
  return !item.events?.some((event) => event.kind === kind && event.occurredOn === occurredOn);
}

function clearsIncident(item: GearItem, { kind, occurredOn }: EventDraft): boolean {
  return (
    kind === 'inspection_passed' &&
    listOpenIncidents(item.events).some((incident) => incident.occurredOn < occurredOn)
  );
}
