import {
  applyItemUpdate,
  getStoredValues,
  type GearItem,
  type GearItemRevert,
  type GearItemUpdate,
} from '@/features/gear';
import { omitFields } from '@/sync';

import { AGE_FIELDS, listGuardedFields, type FieldName } from './itemChanges';

export interface ReversibleUpdate {
  /** The item before the import. */
  item: GearItem;
  update: GearItemUpdate;
  revert: GearItemRevert;
}

/** A later edit of one field of a group keeps the imported values of all. */
const FIELD_GROUPS: FieldName[][] = [
  AGE_FIELDS,
  ['weightG', 'isWeightEstimated'],
  ['lentTo', 'lentUntil'],
];

function getFieldGroup(name: FieldName): FieldName[] {
  return FIELD_GROUPS.find((group) => group.includes(name)) ?? [name];
}

function listChangedFields({ changes }: GearItemUpdate): FieldName[] {
  return Object.keys(changes) as FieldName[];
}

/** Splits each update into the part whose revert would remove or postpone a warning, and the rest. */
export function splitUpdates(
  updates: readonly GearItemUpdate[],
  inventory: readonly GearItem[],
): { warnings: ReversibleUpdate[]; edits: ReversibleUpdate[] } {
  const itemsById = new Map(inventory.map((item) => [item.id, item]));
  const buildParts = (isWarning: boolean): ReversibleUpdate[] =>
    updates.flatMap((update) => {
      const item = itemsById.get(update.id);
      if (!item) throw new Error(`inventory has no item with the id ${update.id}`);
      const part = selectPart(item, update, isWarning);
      const isEmpty = listChangedFields(part).length + part.events.length === 0;
      return isEmpty ? [] : { item, update: part, revert: buildRevert(item, part) };
    });
  return { warnings: buildParts(true), edits: buildParts(false) };
}

function selectPart(item: GearItem, update: GearItemUpdate, isWarning: boolean): GearItemUpdate {
  const previousValues = getStoredValues(item, listChangedFields(update));
  const guardedNames = new Set<string>(
    listGuardedFields({ ...item, ...update.changes }, previousValues)
      .filter((name) => name in update.changes)
      .flatMap(getFieldGroup),
  );
  return {
    ...update,
    changes: omitFields(update.changes, (name) => guardedNames.has(name) !== isWarning),
    events: update.events.filter(({ kind }) => (kind !== 'inspection_passed') === isWarning),
  };
}

function buildRevert(item: GearItem, update: GearItemUpdate): GearItemRevert {
  const updatedItem = applyItemUpdate(item, update);
  const groups = new Set(listChangedFields(update).map(getFieldGroup));
  return {
    id: update.id,
    name: update.name,
    patches: [...groups].map((group) => ({
      expected: getStoredValues(updatedItem, group),
      changes: getStoredValues(item, group),
    })),
    deletedEventIds: update.events.map(({ id }) => id),
  };
}
