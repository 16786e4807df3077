import type { Schemas } from '@/api/types';

type Acquisition = Schemas['Acquisition'];

export const ACQUISITION_LABELS: Record<Acquisition, string> = {
  rent: 'Rent',
  borrow: 'Borrow',
  buy: 'Buy',
};

const ACQUIRED_LABELS: Record<Acquisition, string> = {
  rent: 'Rented',
  borrow: 'Borrowed',
  buy: 'Bought',
};

/** Returns "To rent", or "Rented" once the item is packed. Undefined for owned gear. */
export function describeAcquisition(
  { acquisition }: Schemas['ChecklistItem'],
  isPacked: boolean,
): string | undefined {
  if (!acquisition) return undefined;
  return isPacked
    ? ACQUIRED_LABELS[acquisition]
    : `To ${ACQUISITION_LABELS[acquisition].toLowerCase()}`;
}
