import { useWeightFormatter } from '@/lib/weight';

import type { Entry } from './types';
import { hasEstimatedEntry, sumEntryWeights } from './weights';

type WeighedEntry = Pick<Entry, 'item' | 'quantity'>;

/** Returns a function that formats the summed weight of `entries`, marked if it includes an estimate. */
export function useEntryWeightFormatter(): (entries: readonly WeighedEntry[]) => string {
  const { formatWeight } = useWeightFormatter();
  return (entries) => formatWeight(sumEntryWeights(entries), hasEstimatedEntry(entries));
}
