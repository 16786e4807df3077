import type { Outing } from '@/features/outings';
import { ACQUISITION_LABELS } from '@/lib/acquisition';
import { createOptions } from '@/lib/labels';
import { compareNames } from '@/lib/text';

import { formatOutingTitle, formatQuantity } from './formatters';
import type { Entry } from './types';

function formatLine({ item, quantity }: Entry): string {
  return ['[ ]', item.name, formatQuantity(quantity)].filter(Boolean).join(' ');
}

/** Returns `entries` as plain text for a message, under Rent, Borrow and Buy. */
export function formatShoppingList(outing: Outing, entries: readonly Entry[]): string {
  const sections = createOptions(ACQUISITION_LABELS).flatMap(({ value, label }) => {
    const lines = entries
      .filter(({ item }) => item.acquisition === value)
      .sort((first, second) => compareNames(first.item.name, second.item.name))
      .map(formatLine);
    return lines.length > 0 ? [label, ...lines].join('\n') : [];
  });
  return [`To get for ${formatOutingTitle(outing)}`, ...sections].join('\n\n');
}
