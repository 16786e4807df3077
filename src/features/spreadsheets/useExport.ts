import type { Schemas } from '@/api/types';
import { showErrorToast } from '@/components/query';
import { showToast } from '@/components/ui';
import { findLastInspectionDate, GEAR_CATEGORIES, useInventory } from '@/features/gear';
import { compareNames, normalizeSearchText } from '@/lib/text';
import { useServices } from '@/services';

import { formatGearCsv, type GearCsvRow } from './formatGearCsv';

const MAX_FILE_STEM_LENGTH = 60;

type ExportedEntry = Pick<Schemas['ChecklistEntry'], 'item' | 'quantity' | 'wornQuantity'> &
  Partial<Pick<Schemas['ChecklistEntry'], 'gearItemId' | 'isTeam'>>;

function getFileName(title: string): string {
  const words = normalizeSearchText(`Firnline ${title}`).match(/[a-z\d]+/g) ?? [];
  return `${words.join('-').slice(0, MAX_FILE_STEM_LENGTH)}.csv`;
}

function compareRows(first: GearCsvRow, second: GearCsvRow): number {
  const categoryOrder =
    GEAR_CATEGORIES.indexOf(first.category) - GEAR_CATEGORIES.indexOf(second.category);
  return categoryOrder || compareNames(first.name, second.name);
}

function useShareRows(): (title: string, rows: GearCsvRow[]) => Promise<void> {
  const { sharing } = useServices();
  return async (title, rows) => {
    if (rows.length === 0) {
      showToast({ message: 'There is no gear to export yet.' });
      return;
    }
    const content = formatGearCsv([...rows].sort(compareRows));
    await sharing
      .shareTextFile({ name: getFileName(title), mimeType: 'text/csv', content })
      .catch(showErrorToast);
  };
}

/** Returns a function that shares the inventory, with its unsent changes, as a CSV file. */
export function useExportInventory(): () => Promise<void> {
  const shareRows = useShareRows();
  const { data: inventory } = useInventory();
  return () =>
    shareRows(
      'gear',
      (inventory?.items ?? []).map((item) => ({
        ...item,
        inspectedOn: findLastInspectionDate(item.events),
      })),
    );
}

/** Returns a function that shares a checklist as a CSV file named after `title`. */
export function useExportChecklist(): (
  title: string,
  entries: readonly ExportedEntry[],
) => Promise<void> {
  const shareRows = useShareRows();
  const { data: inventory } = useInventory();
  return (title, entries) =>
    shareRows(
      title,
      entries.map(({ gearItemId = '', item, quantity, wornQuantity, isTeam }) => {
        const {
          notes = '',
          serialNumber,
          lentTo,
          events,
        } = inventory?.itemsById.get(gearItemId) ?? {};
        const inspectedOn = findLastInspectionDate(events);
        return {
          ...item,
          notes,
          isWeightEstimated: item.isWeightEstimated ?? false,
          serialNumber,
          lentTo,
          inspectedOn,
          quantity,
          wornQuantity,
          isTeam,
        };
      }),
    );
}
