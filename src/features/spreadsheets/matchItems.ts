import type { GearItem } from '@/features/gear';
import { memoizeByIdentity } from '@/lib/memoize';
import { normalizeSearchText } from '@/lib/text';

import type { ItemFields, ProposedItem } from './proposeItem';

type GetKey = (item: ItemFields) => string;

const getNameKey = memoizeByIdentity(({ name }: ItemFields) => normalizeSearchText(name));

function getSerialKey({ serialNumber }: ItemFields): string {
  return serialNumber?.toLowerCase().replace(/[\s-]/g, '') ?? '';
}

/** Items of one name are told apart by their other fields, the most exact first. */
const NAME_KEYS: GetKey[] = [
  (item) =>
    [
      getNameKey(item),
      item.weightG,
      item.quantity,
      item.condition,
      item.manufacturedOn,
      item.firstUsedOn,
      item.expiresOn,
      item.notes,
    ].join('\n'),
  (item) => [getNameKey(item), item.weightG, item.manufacturedOn, item.expiresOn].join('\n'),
  (item) => (item.manufacturedOn ? [getNameKey(item), item.manufacturedOn].join('\n') : ''),
  (item) => [getNameKey(item), item.weightG].join('\n'),
  getNameKey,
];

/**
 * Pairs rows with owned items by serial number, else by name. An item matches at most one row, so
 * two equal rows stay two items, and two different serial numbers never match.
 */
export function matchItems(
  proposals: readonly ProposedItem[],
  inventory: readonly GearItem[],
): Map<ProposedItem, GearItem> {
  const matches = new Map<ProposedItem, GearItem>();
  const freeItems = new Set(inventory);

  /** An empty key matches nothing. */
  function pairByKey(
    getItemKey: GetKey,
    getRowKey = ({ fields }: ProposedItem): string => getItemKey(fields),
  ): void {
    const itemsByKey = new Map<string, GearItem[]>();
    for (const item of [...freeItems].reverse()) {
      const key = getItemKey(item);
      if (itemsByKey.get(key)?.push(item) === undefined) itemsByKey.set(key, [item]);
    }
    itemsByKey.delete('');
    if (itemsByKey.size === 0) return;
    for (const proposal of proposals) {
      const item = matches.has(proposal) ? undefined : itemsByKey.get(getRowKey(proposal))?.pop();
      if (!item) continue;
      matches.set(proposal, item);
      freeItems.delete(item);
    }
  }

  function pairByName(getItemKey: GetKey, getRowKey: (proposal: ProposedItem) => string): void {
    pairByKey((item) => (item.serialNumber ? '' : getItemKey(item)), getRowKey);
    pairByKey(getItemKey, (proposal) => (proposal.fields.serialNumber ? '' : getRowKey(proposal)));
  }

  // A batch number is shared by several items, and two makers can use the same number.
  pairByKey((item) => getSerialKey(item) && `${getSerialKey(item)}\n${getNameKey(item)}`);
  pairByKey((item) => getSerialKey(item) && `${getSerialKey(item)}\n${item.gearType ?? ''}`);
  pairByKey(getSerialKey, ({ fields }) => (fields.gearType ? '' : getSerialKey(fields)));
  pairByKey(
    (item) => (item.gearType ? '' : getSerialKey(item)),
    ({ fields }) => getSerialKey(fields),
  );
  for (const getKey of NAME_KEYS) pairByName(getKey, ({ fields }) => getKey(fields));
  pairByName(getNameKey, ({ source }) => normalizeSearchText(source.modelName));
  return matches;
}
